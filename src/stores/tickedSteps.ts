import { create } from 'zustand';

/** The places of the steps a child has ticked, by card. They are a memory aid, and never leave the device. */
export const useTickedSteps = create<Record<string, number[]>>(() => ({}));

export const tickStep = (cardId: string, place: number, ticked: boolean) =>
  useTickedSteps.setState((byCard) => {
    const others = byCard[cardId]?.filter((other) => other !== place) ?? [];
    return { [cardId]: ticked ? [...others, place] : others };
  });

import { useEffect, useRef } from 'react';
import type { CannonProps } from './Cannon';

const between = (least: number, most: number) => least + Math.random() * (most - least);

function fling(piece: Element) {
  const x = between(-48, 48);
  const axis = `${between(-1, 1)}, ${between(-1, 1)}, 0.5`;
  const at = (across: number, up: number, turns: number) =>
    `translate(${across}vw, ${-up}vh) rotate3d(${axis}, ${turns}turn)`;
  return piece.animate(
    [
      { transform: at(0, 0, 0), easing: 'ease-out' },
      { transform: at(x, between(65, 100), 1), offset: 0.16, easing: 'ease-in' },
      { transform: at(x + between(-10, 10), 0, 6) },
    ],
    between(1900, 2600),
  );
}

/** The confetti library insists on the native animation driver; here the browser's compositor does that job. */
export function Cannon({ count, colors, onAnimationEnd }: CannonProps) {
  const muzzle = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const flights = Array.from(muzzle.current?.children ?? [], fling);
    for (const flight of flights) {
      flight.onfinish = () => flights.every(({ playState }) => playState === 'finished') && onAnimationEnd();
    }
    return () => flights.forEach((flight) => flight.cancel());
  }, [onAnimationEnd]);

  return (
    <div ref={muzzle} style={{ position: 'absolute', left: '50%', top: '100%' }}>
      {Array.from({ length: count }, (_, index) => (
        <div
          key={index}
          style={{
            position: 'absolute',
            width: 8 + (index % 3) * 3,
            height: 8,
            borderRadius: 2,
            background: colors[index % colors.length],
          }}
        />
      ))}
    </div>
  );
}

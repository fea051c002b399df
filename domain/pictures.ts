/** The built-in pictures. Ids are stored with children, tasks and rewards, so they never change. */
// prettier-ignore
export const PICTURE_GROUPS = {
  children: [
    'fox', 'whale', 'owl', 'panda', 'lion', 'tiger', 'koala', 'bear', 'monkey', 'frog', 'penguin',
    'unicorn', 'dinosaur', 'dragon', 'octopus', 'dolphin', 'butterfly', 'ladybird', 'bee', 'hedgehog',
    'robot', 'rocket', 'rainbow', 'sunflower',
  ],
  chores: [
    'bed', 'broom', 'basket', 'teddyBear', 'plate', 'sponge', 'bin', 'recycling', 'bucket', 'bubbles',
    'cooking', 'trolley', 'plant', 'seedling', 'leaves', 'window', 'sofa', 'house', 'car', 'letterbox',
    'box', 'tools', 'lightBulb', 'key',
  ],
  selfCare: [
    'toothbrush', 'tooth', 'bath', 'shower', 'soap', 'toilet', 'tShirt', 'socks', 'shoe', 'coat',
    'mirror', 'alarmClock', 'sleep', 'cereal', 'apple', 'broccoli', 'water', 'medicine', 'glasses',
    'muscle',
  ],
  school: [
    'backpack', 'books', 'openBook', 'pencil', 'memo', 'abacus', 'letters', 'lunchBox', 'sandwich',
    'bus', 'laptop', 'microscope', 'globe', 'scissors',
  ],
  hobbies: [
    'piano', 'guitar', 'violin', 'drum', 'palette', 'football', 'basketball', 'tennis', 'swimming',
    'ballet', 'martialArts', 'bicycle', 'skateboard', 'puzzle',
  ],
  pets: [
    'dog', 'cat', 'fish', 'rabbit', 'hamster', 'parrot', 'turtle', 'horse', 'chicken', 'paws',
  ],
  treats: [
    'iceCream', 'pancakes', 'pizza', 'burger', 'cupcake', 'cookie', 'chocolate', 'lollipop', 'popcorn',
    'videoGame', 'television', 'phone', 'headphones', 'dice', 'gift', 'coin', 'shoppingBags', 'balloon',
  ],
  outings: [
    'cinema', 'tent', 'beach', 'playground', 'ferrisWheel', 'ticket', 'bowling', 'iceSkate', 'zoo',
    'museum', 'tree', 'train', 'kite', 'castle',
  ],
  cheers: [
    'star', 'glowingStar', 'sparkles', 'heart', 'loveLetter', 'hug', 'clap', 'trophy', 'medal', 'crown',
    'gem', 'graduationCap', 'fire', 'partyPopper', 'target',
  ],
  everyday: [
    'sunrise', 'sun', 'moon', 'cloud', 'calendar', 'hourglass', 'bell', 'lock', 'envelope', 'chart',
    'printer', 'thermometer', 'wave',
  ],
} as const;

export type PictureGroup = keyof typeof PICTURE_GROUPS;
export type PictureId = (typeof PICTURE_GROUPS)[PictureGroup][number];

export const PICTURE_IDS: readonly PictureId[] = Object.values(PICTURE_GROUPS).flat();

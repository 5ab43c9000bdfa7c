export default [
  { name: 'Cover', path: 'covers/:coverId' },
  { name: 'Offer', path: 'offers/:coverId' },
];

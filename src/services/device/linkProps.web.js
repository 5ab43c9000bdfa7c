export const linkProps = (address) => ({
  href: address,
  hrefAttrs: { target: '_blank', rel: 'noreferrer' },
});

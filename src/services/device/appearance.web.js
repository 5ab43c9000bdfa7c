export function applyAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

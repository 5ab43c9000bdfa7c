export async function fetchSettings() {
  const response = await fetch('/settings.json');
  if (!response.ok) throw new Error(`/settings.json answered ${response.status}.`);
  return response.json();
}

const byId = (id) => document.getElementById(id);

function fill(templateId, fields) {
  const item = byId(templateId).content.firstElementChild.cloneNode(true);
  for (const slot of item.querySelectorAll('[data-field]')) {
    slot.textContent = fields[slot.dataset.field] ?? '';
  }
  return item;
}

const { appUrl, people, mode } = await (await fetch('/api/overview')).json();
const names = new Map(people.map(({ id, name }) => [id, name]));

byId('app-link').href = appUrl;
byId('people').append(...people.map((person) => fill('person', person)));

byId('mailbox').append(fill('login', await (await fetch('/api/mailbox')).json()));
byId('drop-mail').addEventListener('click', async () => {
  const { subject } = await (await fetch('/api/mailbox/flagged', { method: 'POST' })).json();
  byId('dropped').textContent = `“${subject}” shows at the next sync.`;
});

const failureSwitch = byId('force-failure');
failureSwitch.checked = mode === 'fail';
failureSwitch.addEventListener('change', () =>
  fetch('/api/mode', {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ mode: failureSwitch.checked ? 'fail' : 'deliver' }),
  }),
);

new EventSource('/api/stream').addEventListener('message', (event) => {
  const delivery = JSON.parse(event.data);
  const to = names.get(delivery.to) ?? delivery.to;
  const item = fill('delivery', {
    ...delivery,
    to,
    time: new Date(delivery.at).toLocaleTimeString(),
  });
  Object.assign(item, { id: delivery.id, className: delivery.status });

  const shown = byId(delivery.id);
  if (shown) shown.replaceWith(item);
  else byId('deliveries').prepend(item);
});

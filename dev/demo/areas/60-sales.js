import { DAY, MINUTE } from '@muster/domain/time';
import { orderCounterRef } from '../../../functions/sales/orders.js';
import { activityOf, customerOf, leadOf, orderOf, storeSales } from '../../data/sales.js';
import { inDays, timeOn } from '../calendar.js';

// Owner, contact, company, stage and note. All of them are invented.
const LEADS = [
  ['dana', 'Nadia Frost', 'Bayside Marine', 'converted', 'Collects on Fridays.'],
  ['dana', 'Walter Ames', 'Ames & Daughters', 'converted', ''],
  ['dana', 'Carmen Vidal', 'Vidal Catering', 'qualified', 'Wants a quote for chilled storage.'],
  ['dana', 'Peter Oyelaran', 'Eastbank Schools', 'contacted', 'The tender opens in March.'],
  ['dana', 'Lena Hoff', 'Hoff Joinery', 'new', 'Met at the trade fair.'],
  ['dana', 'Gus Tanner', 'Tanner Auto', 'new', ''],
  [
    'lucy',
    'Marcus Bell',
    'Northgate Builders',
    'qualified',
    '40 pallets a month, if we match the price.',
  ],
  ['lucy', 'Irene Sandoval', 'Pinecrest Hotels', 'converted', ''],
  [
    'francois',
    'Élodie Marchand',
    'Marchand et Fils',
    'converted',
    'Is invoiced in Canadian dollars.',
  ],
  ['ravi', 'Hugh Pryce', 'Pryce Farms', 'lost', 'Went with a nearer supplier.'],
  ['ravi', 'Tara Quinn', 'Quinn Print', 'contacted', ''],
  ['omar', 'Sven Dahl', 'Dahl Logistics', 'converted', ''],
];

const GOODS = ['Pallet wrap', 'Shelving', 'Safety boots', 'Cartons', 'Strapping', 'Floor paint'];

const SOURCES = ['Referral', 'Trade fair', 'Website'];

// What to do, and in how many days.
const STEPS = [['Call about the tender', -3], ['Send the quote', 0], [], ['Visit the site', 5]];

const daysAgo = (days) => timeOn(inDays(-days), '11:00');

const linesOf = (item, quantity) => ({
  lines: [
    { item, quantity, price: 24.5 },
    { item: 'Delivery', quantity: 1, price: 60 },
  ],
  amount: quantity * 24.5 + 60,
});

function historyOf(company, record, by) {
  const [, { contactedAt: at, name }] = record;
  return [
    {
      kind: 'visit',
      at,
      leftAt: at + 40 * MINUTE,
      text: 'Measured the new store room.',
      arrival: { lat: 42.64, lng: -73.75, accuracyM: 12 },
      signature: { name },
    },
    { kind: 'call', at: at - 9 * DAY, text: 'They need more shelving before the spring.' },
  ].map((entry) => activityOf(company, { record, by, ...entry }));
}

export default function seedSales(company) {
  const records = LEADS.flatMap(([key, name, firm, stage, note], index) => {
    const contact = {
      id: `account-${index}`,
      owner: company.people[key],
      name,
      company: firm,
      phone: `+151855501${10 + index}`,
      email: `${name.split(' ')[1].toLowerCase()}@customer.example`,
      note,
    };
    const [nextStep, dueIn] = STEPS[(index + 1) % STEPS.length];
    const lead = leadOf(company, {
      ...contact,
      stage,
      source: SOURCES[index % SOURCES.length],
      amount: 1500 + ((index * 7300) % 23_000),
      currency: 'USD',
      lostReason: stage === 'lost' ? 'Chose a competitor' : '',
      customerId: stage === 'converted' ? contact.id : null,
      ...(nextStep && { nextStep, nextDate: inDays(dueIn) }),
      createdAt: daysAgo(stage === 'converted' ? 200 : index),
    });
    if (stage !== 'converted') return [lead];

    const customer = customerOf(company, {
      ...contact,
      fromLeadId: contact.id,
      address: `${12 + index * 7} Wharf Road, Albany`,
      contacts: [
        {
          name: 'Jo Keller',
          title: 'Accounts',
          phone: `+151855501${40 + index};ext=12`,
          email: '',
        },
      ],
      sharedIds: key === 'lucy' ? [company.people.dana.id] : [],
      contactedAt: daysAgo(3 + index * 6),
      createdAt: daysAgo(190),
    });
    const orders = GOODS.map((title, turn) =>
      orderOf(company, {
        customer,
        title,
        number: 1100 - turn * LEADS.length - index,
        ...linesOf(title, 36 + (((index + 3) * (turn + 2) * 29) % 200)),
        currency: key === 'francois' ? 'CAD' : 'USD',
        closedAt: turn === 0 && index % 2 === 1 ? null : daysAgo(1 + turn * 29 + index),
      }),
    );
    return [lead, customer, ...orders, ...historyOf(company, customer, contact.owner)];
  });
  return storeSales(company, [...records, [orderCounterRef(company.ref), { next: 1101 }]]);
}

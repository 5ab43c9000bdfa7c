import { customerOf, leadOf, orderOf, storeSales } from '../../data/sales.js';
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

const daysAgo = (days) => timeOn(inDays(-days), '11:00');

export default function seedSales(company) {
  const records = LEADS.flatMap(([key, name, firm, stage, note], index) => {
    const contact = {
      id: `account-${index}`,
      owner: company.people[key],
      name,
      company: firm,
      phone: `+151855501${10 + index}`,
      note,
    };
    const lead = leadOf(company, {
      ...contact,
      stage,
      createdAt: daysAgo(stage === 'converted' ? 200 : index),
    });
    if (stage !== 'converted') return [lead];

    const customer = customerOf(company, {
      ...contact,
      fromLeadId: contact.id,
      address: `${12 + index * 7} Wharf Road, Albany`,
      createdAt: daysAgo(190),
    });
    const orders = GOODS.map((title, turn) =>
      orderOf(company, {
        customer,
        title,
        amount: 900 + (((index + 3) * (turn + 2) * 731) % 5200),
        currency: key === 'francois' ? 'CAD' : 'USD',
        closedAt: turn === 0 && index % 2 === 1 ? null : daysAgo(1 + turn * 29 + index),
      }),
    );
    return [lead, customer, ...orders];
  });
  return storeSales(company, records);
}

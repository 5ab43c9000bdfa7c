import { STAFF_FIELDS } from '../admin/staffFields.js';
import { pick } from '../edits.js';
import { msg } from '../words.js';

const BILLING = '(billing|mailing|business|postal|visiting|site)?';
const NAMING = ['name', 'firstName', 'lastName', 'company'];

const withNames = (field, ...names) => ({ ...field, names: [...field.names, ...names] });

const PARTY_FIELDS = {
  name: {
    label: msg('Name'),
    names: [
      '(main|primary)?contact(person|name)?|(personade)?contacto|ansprechpartner|联系人',
      '(full|lead)?name|lead|nombre(completo)?|姓名',
    ],
  },
  company: {
    label: msg('Company'),
    names: [
      '(company|organi[sz]ation|business|firm)(name)?|empresa|razonsocial|firma|societe|(公司|单位)(名称)?',
      '(customer|client|account)(name)?|cliente|kunde|客户(名称)?',
    ],
  },
  phone: withNames(STAFF_FIELDS.phone, '(main|customer|lead)phone'),
  email: withNames(STAFF_FIELDS.email, '(main|customer|lead)email'),
  ...pick(STAFF_FIELDS, ['firstName', 'lastName', 'secondPhone']),
  note: {
    label: msg('Note'),
    names: ['notes?|comments?|remarks?|description|notas?|comentarios?|observaciones|备注'],
  },
  owner: {
    label: msg('Owner'),
    names: [
      '(lead|account|contact|customer)?owner|sales(rep|person)?|rep|accountmanager|assignedto',
      'responsable|propietario|vendedora?|comercial|负责人',
    ],
  },
};

const needs = [{ fields: NAMING, problem: msg('No column holds a name or a company.') }];

export const SHEET_LAYOUTS = {
  leads: {
    needs,
    fields: {
      ...PARTY_FIELDS,
      stage: {
        label: msg('Stage'),
        names: ['(lead|deal|sales)?(stage|status)|etapa|fase|estado|阶段|状态'],
      },
      source: {
        label: msg('Source'),
        names: ['(lead|original)?source|channel|origen|fuente|(线索)?来源'],
      },
      amount: {
        label: msg('lead|Value'),
        names: [
          '(estimated|expected|potential|deal|lead)?(value|amount|worth)|valor|importe|(预计)?(金额|价值)',
        ],
      },
      currency: { label: msg('Currency'), names: ['currency(code)?|moneda|divisa|币种|货币'] },
      nextDate: {
        label: msg('Date of the next step'),
        names: [
          '(next(step|action|contact)?|followup|due)(date|on)|fecha(del?)?(seguimiento|siguientepaso)|下次跟进(日期|时间)',
        ],
      },
      nextStep: {
        label: msg('Next step'),
        names: ['next(steps?|action)|(siguiente|proximo)paso|下一步'],
      },
      lostReason: {
        label: msg('Why it was lost'),
        names: ['(lost|loss)reason|reason(lost)?|motivo|(丢单)?原因'],
      },
    },
  },
  customers: {
    needs,
    fields: {
      ...PARTY_FIELDS,
      address: {
        label: msg('Address'),
        names: [
          `${BILLING}(street|(street)?address(line)?)|direccion|domicilio|adresse|(详细)?地址`,
        ],
      },
      secondAddress: { label: msg('Address, second line'), names: [`${BILLING}address(line)?`] },
      city: {
        label: msg('City'),
        names: [`${BILLING}(city|town|towncity)|ciudad|localidad|poblacion|ort|城市`],
      },
      region: {
        label: msg('State or province'),
        names: [`${BILLING}(state|province|stateprovince|county)|provincia|省份?`],
      },
      postcode: {
        label: msg('Postcode'),
        names: [`${BILLING}((zip)?post(al)?code|zip(code)?)|codigopostal|cp|plz|邮编`],
      },
      country: { label: msg('Country'), names: [`${BILLING}country|pais|land|国家`] },
    },
  },
};

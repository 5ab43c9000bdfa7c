import { ROLES } from '../roles.js';
import { mostly } from '../sheets/columns.js';
import { fold } from '../text.js';
import { msg } from '../words.js';
import { isStatus, saysLeft } from './statuses.js';

const MANAGER = [
  '(line|direct|reporting|immediate|workers)?(manager|supervisor)s?|report(s|ing)?to|superior|boss',
  'jefe(directo|inmediato)?|reportaa|gerente|gestor|responsable(hierarchique)?|vorgesetzter?|(直属)?(上级|主管)',
].join('|');
const OWN = '(work|business|company|office|employee|primary|contact){0,3}';
const PRIVATE = '(home|personal|private|other|secondary|alternate|alternative)';
const AT_WORK =
  '((primary)?work|(de|del)?(trabajo|empresa)|laboral|corporativo|professionnel(le)?)?';
const NUMBER = '(id|number|num|no|nr|code)';
const STAFF = '(employee|staff|emp|personnel|person|worker|associate|payroll|file)';
const EMAIL =
  'e?mail(address|adresse|id)?|adresse(e?mail)|courriel|correo(electronico)?|(电子)?邮箱';
const MOBILE = `(mobile|cell)(phone)?${NUMBER}?|handy|(telephone)?portable|(telefono)?(movil|celular)|手机(号码?)?`;
const PHONE = `(phone|telephone|tel)${NUMBER}?|contact(number|no)|telefon(e|o(fijo)?|nummer)?|(联系)?电话`;
const STATUS = `(${STAFF}|employment|position|account|user|assignment|lifecycle|active|current|work|job|hr)?status(description|code|type)?|(is)?active|(account)?enabled|(estado|situacion)(laboral)?|activo|statut|(员工|在职)?状态`;
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|sra?|srta|m|mme|mlle|herr|frau)\.?$/i;

const own = (name) => `${OWN}(${name})${AT_WORK}`;
const personal = (name) => `${PRIVATE}(${name})|(${name})(personal|personnel(le)?|privat)`;

const isCode = (text) => /^\S*\d\S*$/.test(text);

export const readRole = (text) =>
  ROLES.find((role) => role === fold(text).replace('administrator', 'admin'));

/** Some headers mean one thing in one HR system and another in the next, so their values decide. */
export const STAFF_FIELDS = {
  reversedName: {
    label: msg('Last name, first name'),
    names: [
      '(employee|full)?(name)?(last|family|sur)(name)?(first|given|fore)(name)?|apellidosy?nombres?',
    ],
  },
  name: {
    label: msg('Name'),
    names: [
      '(full|employee|employeefull|staff|display|legal|member|payroll)?name|firstnamelastname',
      'employee|person|worker|staffmember|nomcomplet|nom(bre|e)completo|nombres?yapellidos?|empleado|姓名',
    ],
    fits: (values, key) => key.includes('name') || !mostly(values, isCode),
  },
  firstName: {
    label: msg('First name'),
    names: ['(legal|employee)?(first|given|fore)names?|first|vorname|prenom|nombres?|nome'],
  },
  lastName: {
    label: msg('Last name'),
    names: [
      '(legal|employee)?(last|family|sur)name|last|nachname|nom(defamille)?|sobrenome',
      '(primer)?apellidos?(paterno)?',
    ],
  },
  secondLastName: { label: msg('Second last name'), names: ['(segundo)?apellido(materno)?'] },
  email: { label: msg('Email'), names: [own(EMAIL)] },
  phone: { label: msg('Phone'), names: [own(MOBILE), own(PHONE)] },
  secondPhone: { label: msg('Phone, if that is empty'), names: [own(MOBILE), own(PHONE)] },
  spareEmail: { label: msg('Email, as a last resort'), names: [own(EMAIL), personal(EMAIL)] },
  sparePhone: { label: msg('Phone, as a last resort'), names: [personal(MOBILE), personal(PHONE)] },
  role: {
    label: msg('Role in Muster'),
    names: ['(muster|user|access)role|accesslevel', 'role?'],
    fits: (values, key) => !/^role?$/.test(key) || mostly(values, readRole),
  },
  title: {
    label: msg('Job title'),
    names: [
      '(job|business|position)title(description)?|jobrole',
      'position|designation|job|poste|fonction|puesto(detrabajo)?|cargo|职位|职务|岗位',
      'title',
      'role?',
    ],
    fits: (values, key) => key !== 'title' || !mostly(values, (text) => HONORIFIC.test(text)),
  },
  department: {
    label: msg('Department'),
    names: [
      '(home)?(department|dept)(name|path|description)?|abteilung|departement|departamento|部门',
      'team|division|(org|business)?unit|area|equipo|service',
    ],
  },
  workplace: {
    label: msg('Workplace'),
    names: [
      'work(place|location|site)|placeofwork|(centro|lugar)detrabajo|sede|lieudetravail|arbeitsort|(办公|工作)地点',
      '(primary|office)?(location|site|branch|depot|office|store)(name|description)?|sucursal|ubicacion|oficina|standort|门店',
    ],
    fits: (values) => mostly(values, (text) => /\p{L}/u.test(text)),
  },
  manager: {
    label: msg('Manager'),
    names: [
      `(${MANAGER})e?mail(address)?`,
      `(${MANAGER})(name)?`,
      `(${MANAGER})${STAFF}?${NUMBER}`,
    ],
  },
  staffNumber: {
    label: msg('Staff number'),
    names: [
      `${STAFF}${NUMBER}|(no?|num|numero|id|codigo)(del?)?empleado|legajo|matricul[ae]|personal(nummer|nr)|工号`,
      'id|employee|empleado',
    ],
    fits: (values, key) => !/^(employee|empleado)$/.test(key) || mostly(values, isCode),
  },
  startDate: {
    label: msg('Start date'),
    names: [
      '(original|employment)?(start|hire|hiring|joining|join)date|date(hired|joined|of(hire|joining))|started|joined',
      'fecha(de)?(alta|ingreso|inicio|contratacion|incorporacion)|dated(entree|embauche)|eintritt(sdatum)?|入职(日期|时间)',
    ],
  },
  language: {
    label: msg('Language'),
    names: ['(preferred|primary)?(language|locale)|idioma|langue|sprache|语言'],
  },
  status: { label: msg('Status'), names: [STATUS], fits: (values) => values.some(isStatus) },
  secondStatus: {
    label: msg('A second status'),
    names: [STATUS],
    fits: (values) => values.some(saysLeft),
  },
  leftOn: {
    label: msg('Leaving date'),
    names: [
      '(termination|term|leaving|leave|exit|separation|dismissal|employmentend)date|date(left|terminated|of(termination|leaving|exit))',
      'last(working)?day(worked|of(work|employment))?|(is)?(terminated|inactive|leaver)',
      'fecha(de)?(baja|salida)|datede(sortie|depart)|austritt(sdatum)?|离职日期',
      '(end|resignation)date',
    ],
  },
};

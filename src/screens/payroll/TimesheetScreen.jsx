import { qualifies } from '@muster/domain/duties';
import { hasPayPeriods } from '@muster/domain/payroll/periods';
import PeriodTimesheet from '../../components/payroll/PeriodTimesheet';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import MonthTotalsScreen from '../attendance/MonthTotalsScreen';

/** Until a company has pay periods, those who see everyone start from the month's totals. */
export default function TimesheetScreen({ date }) {
  const [me, company] = [useMe(), useCompany()];
  const showsTotals = !date && !hasPayPeriods(company) && qualifies(me, ['people', 'finance']);
  return showsTotals ? <MonthTotalsScreen /> : <PeriodTimesheet firstDate={date} />;
}

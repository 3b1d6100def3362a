import { differenceInYears, format, parseISO, startOfToday } from 'date-fns';

/** The calendar day of a local `date`, as the API writes it: 1995-05-04. */
export function toBirthDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Full years on the phone's local date. */
export function getAge(birthDate) {
  return differenceInYears(startOfToday(), parseISO(birthDate));
}

import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';
import { phonesOf } from './details';
import { phoneKeyOf, type Country } from './phones';
import { lockCustomers } from './rows';

/** One that has its country's code already, or is no number of this country, stays as it was typed. */
function withCountryCode(phone: string, country: Country) {
  if (phone.includes('+')) return phone;
  return parsePhoneNumberFromString(phoneKeyOf(phone, country))?.formatInternational() ?? phone;
}

/**
 * Writes out the country in which a centre has read its callers' numbers so far, so that another does not make them
 * someone else's. A number keeps its last digits, and so its search terms.
 */
export async function keepPhonesInCountry(w: Write, centreId: string, country: Country) {
  const callers = await lockCustomers(w.tx, sql`centre_id = ${centreId} and phone is not null`);
  const changed = callers.flatMap((caller) => {
    const phones = phonesOf(caller).map((phone) => withCountryCode(phone, country));
    return isDeepStrictEqual(phones, phonesOf(caller)) ? [] : { id: caller.id, phones };
  });
  if (changed.length === 0) return;
  await w.tx.execute(sql`update customers set phone = phones ->> 0, other_phones = phones - 0
    from json_to_recordset(${JSON.stringify(changed)}::json) given (id text, phones jsonb) where customers.id = given.id`);
  hintDesk(w, centreId);
}

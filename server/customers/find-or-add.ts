// Whom a desk booking is for.
import { eq, sql } from 'drizzle-orm';
import type { CustomerDetails } from '../../src/types/api/desk';
import type { CentreRow } from '../centres/centres';
import { countryOf } from '../centres/country';
import { ONE_ROW, placeholder, statement, together, type Db } from '../db/database';
import { newId } from '../db/ids';
import { customers, users } from '../db/schema';
import { keyOf } from '../folding';
import { invalidField } from '../refusal';
import { termValues, withTerms, type TermValues } from '../search-index/terms';
import { storedAddress } from '../users/addresses';
import { lockMailbox } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { combine, hasName, hasPhone, haveTwoEmails, NO_DETAILS, phonesOf, type CustomerRow } from './details';
import { endingOf, phoneKeyOf, type Country } from './phones';
import { changeCustomer, lockReached, type Holder } from './rows';

const lockAccountOf = statement<{ email: string }>('lock_account_of_email')((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, placeholder('email')))
    .for('no key update'),
);

/** An email in its stored spelling, and its account. Neither a first sign-in nor a deletion can now pass this write. */
export async function lockAddressee(tx: Db, typedEmail: string | null) {
  if (!typedEmail) return { email: null, userId: null };
  await lockMailbox(tx, typedEmail);
  const email = await storedAddress(tx, typedEmail);
  const [account] = await lockAccountOf(tx, { email });
  return { email, userId: account?.id ?? null };
}

/** What the desk typed, with its email as `lockAddressee` gave it. */
export type Typed = CustomerDetails & { userId: string | null };

/** What staff said of whom they mean. Two people can share a phone. */
export interface Choice {
  pickedId: string | null | undefined;
  ruledOutIds: (string | undefined)[];
}

/** So that two desks which take one new number at once make one customer. */
const lockNumber = statement<{ number: string }>('lock_phone_number')((db) =>
  db
    .select({ lock: sql`pg_advisory_xact_lock(hashtextextended(${placeholder('number')}, 14))::text` })
    .from(ONE_ROW),
);

const lockAlike = statement<{ centreId: string; terms: (string | null)[] }>('lock_alike_customers')((db) =>
  db
    .select()
    .from(customers)
    .where(
      sql`${customers.id} = any(array(select owner_id from customer_terms
        where centre_id = ${placeholder('centreId')} and term = any(${placeholder('terms')}::text[])))`,
    )
    .orderBy(customers.id)
    .for('update'),
);

/** One person is one email, or else one whole number unless their emails differ. A name alone is nobody known. */
export async function lockSamePerson(
  tx: Db,
  centre: CentreRow,
  typed: CustomerDetails,
  ruledOutIds: Choice['ruledOutIds'] = [],
) {
  const { name, phone, email } = typed;
  if (!phone && !email) return undefined;
  const country = countryOf(centre);
  const [, alike] = await together(
    phone && lockNumber(tx, { number: `${centre.id} ${phoneKeyOf(phone, country)}` }),
    lockAlike(tx, {
      centreId: centre.id,
      terms: [email && keyOf(email), phone && endingOf(phone)].filter(Boolean),
    }),
  );
  const ofPhone = alike.filter((one) => phone && hasPhone(one, phone, country) && !haveTwoEmails(one, typed));
  return (
    alike.find((one) => email && one.email === email) ??
    ofPhone.find((one) => hasName(one, name)) ??
    ofPhone.find((one) => !ruledOutIds.includes(one.id))
  );
}

async function lockPicked(tx: Db, centreId: string, id: string, typed: CustomerDetails) {
  const [picked] = await lockReached(tx, [id]);
  if (picked?.centreId !== centreId || !picked.name)
    throw invalidField('customerId', 'That customer is no longer known here. Book them as a new one.');
  if (haveTwoEmails(picked, typed))
    throw invalidField('email', `${picked.name} has another email. Change it on their page first.`);
  if (!picked.email) await requireOwnEmail(tx, picked, typed.email);
  return picked;
}

/** An email that `lockAddressee` has locked can belong to one customer of a centre. */
export async function requireOwnEmail(tx: Db, { id, centreId }: CustomerRow, email: string | null) {
  if (!email) return;
  const holders = await tx.select().from(customers).where(eq(customers.email, email));
  const other = holders.find((one) => one.centreId === centreId && one.id !== id);
  if (other)
    throw invalidField('email', `${other.name} has this email. If they are one person, merge the two.`);
}

const insertCustomer = statement<
  TermValues & {
    id: string;
    centreId: string;
    name: string;
    phone: string | null;
    email: string | null;
    userId: string | null;
  }
>('insert_customer')((db) =>
  withTerms(db)
    .insert(customers)
    .values({
      id: placeholder('id'),
      centreId: placeholder('centreId'),
      name: placeholder('name'),
      phone: placeholder('phone'),
      email: placeholder('email'),
    }),
);

/** A known customer keeps their name. The number that they gave last is the one to ring. */
function withTyped(known: CustomerRow, { name, phone, email }: CustomerDetails, country: Country) {
  const all = combine([known, { ...NO_DETAILS, name, phone, email }], country);
  const latest = phonesOf(all).find(
    (one) => phone && phoneKeyOf(one, country) === phoneKeyOf(phone, country),
  );
  return latest ? { ...all, phone: latest, otherPhones: phonesOf(all).filter((one) => one !== latest) } : all;
}

/** The customer that staff picked, or that the details mean, if there is one. */
export const lockMeant = (tx: Db, centre: CentreRow, typed: Typed, { pickedId, ruledOutIds }: Choice) =>
  // A suggestion may be a player who has only booked in the app, whom the email then finds.
  pickedId && pickedId !== typed.userId
    ? lockPicked(tx, centre.id, pickedId, typed)
    : lockSamePerson(tx, centre, typed, ruledOutIds);

/** Adds the details to the customer whom `lockMeant` found, or else makes a new one. */
export async function saveCustomer(
  w: Write,
  centre: CentreRow,
  typed: Typed,
  known?: CustomerRow,
): Promise<Holder> {
  if (known) return changeCustomer(w, known, withTyped(known, typed, countryOf(centre)));
  const row = { ...typed, id: newId(w.now()), centreId: centre.id };
  await insertCustomer(w.tx, { ...row, ...termValues([{ ...row, ownerId: row.id }]) });
  return { customerId: row.id, userId: typed.userId };
}

export const findOrAddCustomer = async (w: Write, centre: CentreRow, typed: Typed, choice: Choice) =>
  saveCustomer(w, centre, typed, await lockMeant(w.tx, centre, typed, choice));

import { MONTH_NAMES, WEEKDAY_NAMES } from '../time';

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
export const WEEKDAYS = WEEKDAY_NAMES.map((name) => name.toLowerCase());

/** Entries are `canonical form: variants`. The grammar rules use only canonical forms. */
const SYNONYM_TABLE = `
  who is: whos whose whoes whois; what is: whats wats wots; when is: whens; where is: wheres;
  how is: hows; there is: theres; it is: its; he is: hes shes; i is: im; i has: ive; who has: whove;
  has not: hasnt havent hadnt; is not: isnt arent aint; was not: wasnt werent; did not: didnt;
  does not: doesnt dont; can not: cant cannot couldnt; will not: wont; who will: wholl;
  give me: gimme; let me: lemme; going to: gonna; want to: wanna; not: never;
  is: are am r; was: were; has: have hav having; does: do; will: shall; can: could might;
  who: whom; what: wat wot; you: u ya; he: she; him: her them; his: their; with: w; before: b4;
  please: pls plz plse kindly; thanks: thx ta cheers thank; hi: hey hello hiya; ok: okay;
  anyone: anybody any1 someone somebody some1; everyone: everybody every1; nobody: noone;
  staff: people ppl team teams employee employees worker workers carer carers colleague colleagues
    folk folks crew bodies guys lads girls person member members nurses peeps heads workforce;
  many: mny; about: abt; to: till til until untill thru through; from: frm; between: btwn;
  today: 2day tdy tday todays tonight tonite 2nite 2night tonights;
  tomorrow: tmrw tmr tmw tmoro tomo tomoz tomoro tomorow tommorow tommorrow tomorrows tmrws tmz
    2moro 2morrow 2mrw 2moz 2mro tmrow tmro tomm tomor tomrw;
  yesterday: yday yest yesterdays ystrdy ystd yesty yestday; now: atm currently rn presently;
  day: days; week: weak weeks wk wks; weekend: weekends wknd wkend wkd wknds; fortnight: fortnights;
  month: months mth mths mnth mnths; year: years yr yrs; quarter: qtr;
  next: nxt nx following; last: lst previous prev; this: ths current;
  week commencing: wc wb; commencing: comm beginning starting;
  year to date: ytd; month to date: mtd; week to date: wtd;
  monday: mon mondays; tuesday: tue tues tuesdays; wednesday: wed weds wednesdays;
  thursday: thu thur thurs thursdays; friday: fri fridays; saturday: sat saturdays sats;
  sunday: sun sundays; january: jan; february: feb; march: mar; april: apr; june: jun; july: jul;
  august: aug; september: sep sept; october: oct; november: nov; december: dec;
  christmas: xmas crimbo; new year eve: nye; bank holiday: bh;
  morning: mornings morn; afternoon: afternoons aft arvo pm; evening: evenings;
  night: nights nite overnight; night shift: nightshift; day shift: dayshift; early shift: earlies;
  1: one; 2: two couple; 3: three; 4: four; 5: five; 6: six; 7: seven; 8: eight; 9: nine; 10: ten;
  12: twelve; 14: fourteen; 30: thirty; 60: sixty; 90: ninety; 1st: first; 2nd: second; 3rd: third;
  clock: clocked clocking clocks clockd punched swiped badged tapped; in: ins;
  clock in: clockin clockins clockedin; on site: onsite onsight; break: breaks brake; right: rite;
  site: sites sight building premises floor store stores shop branch branches location locations office;
  shift: shifts shft shfts slot slots; work: working works wrk wrking workin wkg;
  rota: rotas roster rostered rotad rotaed rotared schedule scheduled schedules sched lineup staffing;
  start: starts started; finish: finishes finishing finished; close: closing closes;
  holiday: holidays hol hols holz leave al vacation pto lieu toil;
  absent: absence absences absentees; booked: bookings;
  balance: balances bal entitlement entitlements allowance allowances accrued allocation entitled;
  left: remaining remain remains unused untaken; taken: used took;
  sick: sickness sickie sickies ill illness unwell poorly sicknote sicknotes sicknesses offsick;
  late: l8 lateness latecomer latecomers tardy tardiness punctual punctuality timekeeping awol
    noshow noshows dna ncns;
  show: shows showed shown showing; turn: turned turning turns; arrive: arrived arriving arrivals arrival;
  come: came coming comes; call: called calling calls rang rung ring phoned; miss: missed skipped;
  hours: ours hour hrs hr hrz overtime minutes mins; timesheet: timesheets timecard timecards;
  approve: approving authorise authorize authorising signoff; approved: authorised authorized;
  approval: approvals unapproved authorisation signoffs; waiting: awaiting awaits wait;
  request: requests req reqs requested; swap: swaps; review: reviewing action actioning decide decision;
  need: needs needing needed require requires requiring required; want: wants wanted;
  unfilled: unassigned uncovered unstaffed unallocated unclaimed unmanned vacant vacancy vacancies
    understaffed shortstaffed shorthanded gap gaps hole holes shortfall shortages;
  fill: filling; covered: filled staffed claimed assigned allocated manned; cover: covers; pick: picking;
  available: avail availability free standby; unavailable: unavail;
  replace: replacement replacements substitute sub backfill standin;
  candidate: candidates option options suggest suggestions recommend ideas;
  expire: expires expiring expired expiry expiries expiration exp lapse lapses lapsed lapsing
    renewal renewals renewing renewed updating ood;
  document: documents doc docs paperwork documentation papers forms;
  certificate: certificates cert certs certification certifications dbs dbss crb pvg rtw visa visas
    passport passports permit permits licence licences license qualification qualifications brp;
  compliance: compliant noncompliant; check: checks checking checked; run: runs running ran;
  sign: signed signing signs; unsigned: unread signature signatures sigs unacknowledged acknowledged
    acknowledge acknowledgement acknowledgements;
  contract: contracts handbook agreement agreements; policy: policies;
  incident: incidents accident accidents injuries; refusal: refusals knockback knockbacks; refused: refuse refusing;
  sale: sales; reported: logged filed submitted raised recorded; number: num count counts tally;
  total: totals; pay: paid paying payday payslip payslips payroll wage wages salary salaries earn earned
    earns earnings bonus pension tax ssp rate rates cost costs costing budget expenses tips money;
  rest: remainder; carry: carried carrying carryover; able: eligible willing suitable keen;
  turn up: attend attended; 1st quarter: q1; 2nd quarter: q2; 3rd quarter: q3; 4th quarter: q4;
  owed: owe owing; failed: fail fails; full: fully; happened: happen happens; look: looks looking;
`;

const DOMAIN_WORDS = `
  worked pending outstanding overdue open opening empty spare short missing present duty lunch away off
  annual unpaid maternity paternity parental compassionate bereavement back due valid invalid date dates
  report reports queue inbox covering lates early time times note notes fit doctor right read returned
  return past ago rest end ending since within during bank easter boxing eve good new half term summer
  spring autumn winter near misses challenge underage id grabs step stand extra headcount numbers
  upcoming soon moment minute yet still already here around down lined expected meant supposed
  attention sheet sheets picked failed forgot forgotten happened done doing spent long mid queried daytime
  putting moving cancelling changing adding removing deleting booking worst unauthorised attendance
`;

export const CHANGE_VERBS = splitWords(`
  approve accept reject decline deny refused grant book cancel add remove delete drop move swap switch
  change put give assign reassign unassign allocate create publish unpublish send resend message msg
  text txt email call phone contact tell remind notify nudge chase ask invite mark record log clock
  sign set update edit amend adjust correct fix make offer fill post upload renew extend shorten
  increase reduce deduct dock cut reset clear close copy duplicate export download print sack fire hire
  dismiss promote deactivate warn discipline write draft raise file submit issue replace reschedule
  rearrange arrange turn enable disable order buy rota report request open take let get bring carry
  stick chuck bung pencil pop bump announce undo generate build
`);

export const OUT_OF_SCOPE_WORDS = splitWords(`
  pay weather rain raining snow forecast temperature address postcode mobile birthday birthdays kin
  password wifi joke poem recipe menu football news traffic legal legally illegal law laws statutory
  allowed rules regulations advice advise procedure disciplinary grievance redundancy tribunal why
  takings revenue profit turnover stock invoice invoices appraisal appraisals probation performance
  factor calculated calculate explain meaning mean means minimum maximum timer timers notice contracted job jobs tv telly
`);

const FUNCTION_WORDS = `
  a an the i me my mine myself we us our your it they that these those there and or but if so as at by
  for of on out up over into onto per re than then also too just only all any some each every both no
  none other another else more most least less fewest much few lot lots enough how when where which
  whether be been being had did would should must got getting go goes going gone went gets see know
  find list like view display pull think wondering wonder help quick quickly question
  anything something everything nothing thing things stuff items again ever actually really exactly
  roughly far after later earlier while because cos without across under above below top highest lowest
  best often usually always keeps keep whole full altogether overall combined average summary breakdown
  status details info name names able possible possibly instead sorry yes yeah oh um well mate asap
  home place use taking making made says said told asked asking sent recent recently lately latest
  ahead onwards anywhere sitting sort sorted sorting deal situation figures stats weekly monthly daily
  supposed currently definitely physically inclusive plus same ones manager managers sure throughout behind
  low labour actual sum grand planned future published tot
`;

/** Ordinary words within one edit of a keyword, which must not be corrected to it. */
const UNCORRECTED_WORDS = new Set(
  splitWords(`
    live lives least leaver leavers leaving lease lead leader later latte lane lake sock silk stick
    slick sink shirt shirts shaft swift lift sift word words world worn worm worth fork walk walking
    house hose tours yours oven often cove over clover cower black block click cloak cook lock
    weed wear tree fee fresh freeze rote rotate road sing sigh sale safe salt mouth
    moth match marsh mars sunny funny fridge dinner tea bread steak breach brake bear beer year
    expert expect export explore contact contacts contrast police polite polish present resent prevent
    parent parking party park cafe case cash card cards care cars car bar bus van bins bin till tills
    shot shut sort sport spot spare share space spate stuff stiff star stars state wants waiter writing
    won win wins old age tall food mood main mail meal meet meeting mess kiss mist best rent test text
    charge cleaner training trained driving drive fall falls fell felt film fine fire form hard heat
    complaint complaints complain complained contractor contractors account accounts resident residents
    customer customers delivery deliveries discover recover recovery opinion manage
  `),
);

/** Vocabulary that is also a common first name. */
export const NAME_LIKE_WORDS = new Set(
  splitWords(`
    will wills may mays mark april june jun august jan al summer autumn grant chase sun mar bal
  `),
);

const CANONICAL_FORMS = new Map<string, string>([
  ...[
    ...MONTHS,
    ...splitWords(DOMAIN_WORDS),
    ...splitWords(FUNCTION_WORDS),
    ...CHANGE_VERBS,
    ...OUT_OF_SCOPE_WORDS,
  ].map((word) => [word, word] as const),
  ...SYNONYM_TABLE.split(';').flatMap((entry) => {
    const [canonicalWords = [], variants = []] = entry
      .split(':')
      .map(splitWords);
    return [
      ...canonicalWords.map((word) => [word, word] as const),
      ...variants.map((word) => [word, canonicalWords.join(' ')] as const),
    ];
  }),
]);

/** The words that a misspelling can be corrected to. It omits numbers and short months: "Steven" is not "seven", nor "Jane" "June". */
export const VOCABULARY = [...CANONICAL_FORMS].flatMap(([word, form]) =>
  /^\d+$/.test(form) || /^(mays?|june?|jan|mar)$/.test(word) ? [] : word,
);

/** Returns `undefined` for a word outside the vocabulary. Numbers and numeric dates are their own canonical form. */
export function findCanonicalForm(word: string): string | undefined {
  return CANONICAL_FORMS.get(word) ?? (/^\d/.test(word) ? word : undefined);
}

export function isDictionaryWord(word: string): boolean {
  return findCanonicalForm(word) !== undefined || UNCORRECTED_WORDS.has(word);
}

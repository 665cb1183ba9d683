/** Entries are `canonical form: variants`. The grammar rules use only canonical forms. */
export const SYNONYM_TABLE = `
  who is: whos whose whoes whois; what is: whats wats wots; when is: whens; where is: wheres;
  how is: hows; there is: theres; it is: its; he is: hes shes; i is: im; i has: ive; we has: weve; they has: theyve; that is: thats; who has: whove;
  has not: hasnt havent hadnt; is not: isnt arent aint; was not: wasnt werent; did not: didnt dint;
  does not: doesnt dont; can not: cant cannot couldnt; will not: wont; who will: wholl;
  give me: gimme; let me: lemme; going to: gonna; want to: wanna; not: never;
  is: are am r; was: were; has: have hav having; does: do; will: shall; can: could might cud cld cn;
  would: wud wld; should: shud shld; done: dun; the: da teh; and: n; anything: owt; that: dat;
  who: whom hu; what: wat wot; you: u ya; he: she; him: her them; his: their; with: w; before: b4;
  please: pls plz plse kindly urgently urgent asap; thanks: thx thnx ty ta cheers thank thankyou x xx mate pal;
  hi: hey hello hiya heya oi alright assistant shiftlark erm er um umm hmm oh btw anyway apologies sorry; ok: okay;
  anyone: anybody any1 someone somebody some1 sum1 ne1; everyone: everybody every1; nobody: noone;
  staff: people ppl team teams employee employees worker workers carer carers colleague colleagues
    personnel starters chefs waiters drivers cleaners guards folk folks crew body bodies guys lads girls person member members nurses peeps heads workforce;
  many: mny; about: abt; to: till til until untill thru through; from: frm; between: btwn;
  today: 2day tdy tday todays tonight tonite 2nite 2night tonights;
  tomorrow: tmrw tmr tmw tmoro tomo tomoz tomoro tomorow tommorow tommorrow tomorrows tmrws tmz
    2moro 2morrow 2mrw 2moz 2mro tmrow tmro tomm tomor tomrw;
  yesterday: yday yest yesterdays ystrdy ystd yesty yestday; now: atm currently rn presently;
  day: days; week: weak weeks wk wks; weekend: weekends wknd wkend wkd wknds; fortnight: fortnights;
  month: months mth mths mnth mnths; year: years yr yrs; quarter: qtr;
  next: nxt nx following; last: lst; previous: prev preceding prior; this: ths current;
  week commencing: wc wb; commencing: comm beginning starting;
  year to date: ytd; month to date: mtd; week to date: wtd;
  monday: mon mondays; tuesday: tue tues tuesdays; wednesday: wed weds wednesdays;
  thursday: thu thur thurs thursdays; friday: fri fridays; saturday: sat saturdays sats;
  sunday: sun sundays; january: jan; february: feb; march: mar; april: apr; june: jun; july: jul;
  august: aug; september: sep sept; october: oct; november: nov; december: dec;
  christmas: xmas crimbo; new year eve: nye; bank holiday: bh; valentine: valentines; halloween: haloween;
  bonfire: fireworks;
  morning: mornings morn; afternoon: afternoons aft arvo pm; evening: evenings;
  night: nights nite overnight; night shift: nightshift; day shift: dayshift; early shift: earlies;
  1: one; 2: two couple; 3: three; 4: four; 5: five; 6: six; 7: seven; 8: eight; 9: nine; 10: ten;
  12: twelve; 14: fourteen; 30: thirty; 60: sixty; 90: ninety;
  clock: clocked clocking clocks clockd punched swiped badged tapped; in: ins;
  clock in: clockin clockins clockedin; on site: onsite onsight; break: breaks brake; right: rite;
  site: sites sight building premises floor store stores shop branch branches location locations office;
  shift: shifts shft shfts slot slots; work: working works wrk wrking workin wkg manning minding;
  rota: rotas roster rostered rotad rotaed rotared schedule scheduled schedules sched lineup staffing
    timetable timetabled pencilled;
  start: starts started begin begins; finish: finishes finishing finished; close: closing closes; lock: locks locking locked;
  holiday: holidays hol hols holz leave al vacation pto lieu toil ooo vacay holidaying holibobs vacations;
  absent: absence absences absentees; booked: bookings;
  balance: balances bal entitlement entitlements allowance allowances accrued allocation entitled;
  left: remaining remain remains unused untaken; taken: used took;
  sick: sickness sickie sickies ill illness unwell poorly sicknote sicknotes sicknesses offsick illnesses
    covid flu norovirus migraine;
  late: l8 lte lateness latecomer latecomers tardy tardiness punctual punctuality timekeeping awol
    noshow noshows dna ncns delayed straggler stragglers overslept unaccounted;
  show: shows showed shown showing; turn: turned turning turns; arrive: arrived arriving arrivals arrival arrives appeared appearance;
  come: came coming comes; call: called calling calls rang rung ring ringing phoned phoning; miss: missed skipped;
  hours: ours hour hrs hr hrz overtime ot manhours minutes mins; timesheet: timesheets timecard timecards;
  approve: approving authorise authorize authorising signoff; approved: authorised authorized;
  approval: approvals unapproved authorisation signoffs; waiting: awaiting awaits wait;
  request: requests req reqs requested requesting applied application applications;
  swap: swaps swop swops trade trades exchanges; queue: backlog inbox intray todo; review: reviewing action actioning decide decision;
  need: needs needing needed require requires requiring required desperate; want: wants wanted fancy fancies;
  says: say; knock: knocks knocked knocking; off: offs;
  unfilled: unassigned uncovered unstaffed unallocated unclaimed unmanned vacant vacancy vacancies
    understaffed shortstaffed shorthanded gap gaps hole holes shortfall shortfalls shortage shortages blank blanks
    undermanned unpicked openings;
  fill: filling; covered: filled staffed claimed assigned allocated manned; cover: covers; pick: picking;
  available: avail availability free standby capacity volunteers; unavailable: unavail;
  replace: replacement replacements substitute sub backfill standin backup backups relief;
  candidate: candidates option options suggest suggestion suggestions recommend recommendations idea ideas;
  expire: expires expiring expired expiry expiries expiration exp lapse lapses lapsed lapsing
    renewal renewals renewing renewed updating ood refresher refreshers refreshing;
  document: documents doc docs paperwork documentation papers forms;
  certificate: certificates cert certs certification certifications dbs dbss crb pvg rtw visa visas
    passport passports permit permits licence licences license qualification qualifications brp sia cscs nmc
    accreditation sponsorship disclosure certified;
  compliance: compliant noncompliant; check: checks checking checked; run: runs running ran;
  sign: signed signing signs; unsigned: unread signature signatures sigs unacknowledged acknowledged
    acknowledge acknowledgement acknowledgements;
  contract: contracts handbook agreement agreements; policy: policies;
  incident: incidents accident accidents injury injuries injured hurt mishaps riddor theft thefts; refusal: refusals knockback knockbacks; refused: refuse refusing;
  sale: sales; reported: logged filed submitted raised recorded; number: num;
  total: totals count counts tally; pay: paid paying payday payslip payslips payroll wage wages salary salaries earn earned
    earns earnings bonus pension tax ssp rate rates cost costs costing budget expenses tips money;
  rest: remainder; carry: carried carrying carryover; able: eligible willing suitable keen;
  turn up: attend attended; 1st quarter: q1; 2nd quarter: q2; 3rd quarter: q3; 4th quarter: q4;
  times: instances occasions occurrences; extra: additional; expected: expecting expect; short: thin;
  list: summarise summarize outline provide identify fetch compare search confirm advise overview rundown;
  owed: owe owing; failed: fail fails; full: fully; happened: happen happens; look: looks looking;
  stay: stays stayed staying;
`;

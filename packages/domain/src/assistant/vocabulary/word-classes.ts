export const DOMAIN_WORDS = `
  worked pending outstanding overdue open opening empty spare short missing present duty lunch away off
  annual unpaid maternity paternity parental compassionate bereavement back due valid invalid date dates
  report reports covering lates early time times note notes fit doctor right read returned
  return past ago rest end ending since within during bank easter boxing eve good new half term summer
  spring autumn winter near misses challenge underage id grabs step stand extra headcount numbers
  upcoming soon moment minute yet still already here around down lined expected meant supposed
  attention sheet sheets picked failed forgot forgotten happened done doing spent long mid queried daytime
  putting moving cancelling changing adding removing deleting booking worst unauthorised attendance
  training badge ticket card insurance registration medical self non roll line knock active live hands
  agreed declined rejected denied serve calculate calendar conduct first second third aid worth towards
  clashes plans planner pattern history position lose borrow outside using seen swapped longest
  leaving likely probably
`;

export const CHANGE_VERBS = `
  approve accept reject decline deny refused grant book cancel add remove delete drop move swap switch
  change put give assign reassign unassign allocate create publish unpublish send resend message msg
  text txt email call phone contact tell remind notify nudge chase ask invite mark record log clock
  sign set update edit amend adjust correct fix make offer fill post upload renew extend shorten
  increase reduce deduct dock cut reset clear close copy duplicate export download print sack fire hire
  dismiss promote deactivate warn discipline write draft raise file submit issue replace reschedule
  rearrange arrange turn enable disable order buy rota report request open take let get bring carry
  stick chuck bung pencil pop bump announce undo generate build scrap wipe erase revoke withdraw unapprove
  enter input insert alter modify override advertise forward share alert inform ping prompt push split
`;

export const OUT_OF_SCOPE_WORDS = `
  pay weather rain raining snow forecast temperature address postcode mobile birthday birthdays kin
  password wifi joke poem recipe menu football news traffic legal legally illegal law laws statutory
  allowed rules regulations advice procedure process protocol guidance disciplinary grievance redundancy tribunal why
  takings revenue profit turnover stock invoice invoices appraisal appraisals probation performance
  wrong incorrect broken error crashing login factor calculated explain meaning mean means minimum maximum timer timers notice contracted job jobs tv telly
  template form parcel changed moved cancelled removed deleted added amended edited corrected adjusted
  reason reasons predict interview notification notifications leavers resigned anniversary agency remote remotely app
`;

export const FUNCTION_WORDS = `
  a an the i me my mine myself we us our your it they that these those there and or but if so as at by
  for of on out up over into onto per re than then also too just only all any some each every both no
  none other another else more most least less fewest much few lot lots enough how when where which
  whether be been being had did would should must got getting go goes going gone went gets see know
  find list like view display pull think wondering wonder help quick quickly question
  anything something everything nothing thing things stuff items again ever actually really exactly
  roughly far after later earlier while because cos without across under above below top highest lowest
  best often usually always keeps keep whole full altogether overall combined average summary breakdown
  status details info name names able possible possibly instead yes yeah well
  home place use taking making made says said told asked asking sent recent recently lately latest
  ahead onwards anywhere sitting sort sorted sorting deal situation figures stats weekly monthly daily
  supposed currently definitely physically inclusive plus same ones manager managers sure throughout behind
  low labour actual sum grand planned future published tot true versus vs against interest curiosity chance sec
  bother advance mind remember grateful double loads plenty once risk point
`;

/** English words that resemble a keyword and must not be corrected to it. Each also stands for its regular inflections. */
export const ORDINARY_WORDS = `
  accent account age area bail ball ban bar bath bean bear beat beer bet bin black blink block blow border boring brake
  breach bread bright broke bug bus busy cafe car care career case cash cast cat cater charge cleaner click cloak
  coat cold college comment complain complaint compliment contact contractor contrast cook county court cove
  currency data delivery deliveries die dinner discover dose drive earliest employer even expert explore export
  factory fair fall farm fell felt field film fine fire firm fish fixed flour food fork freeze fresh fridge gas
  gave given hand hang hard head hear heat hold hose house however kind king lake land lane latte launch lead
  leader learn lease leaver lie lift link load loss lost mail main man manage manner mars marsh match meal
  meat meet men mess mist mood moon moth mother mouth movie mum nearly net officer old ongoing opinion oven own
  pack paper parent park party personal pill pint plate play police polish polite pot prevent promise quit range
  rare ready recover recovery red reminder remote resident resign retire road role rotate sad safe salt scale
  score seat seem seen setting shame ship shirt shoe shot shower shut silk sink sit slept snack sock son space
  spend sport spot star state station steak stiff stop stuck suite sunny swift talk tall taxi tea
  test theme though tidy tie till tip tool tour track tree trip tube user van very via waiter walk wall warm warning
  wash waste way wear weed wet wife win winner won word world worn writing wrote yours
`;

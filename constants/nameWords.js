// Model-labelled word lists for splitting a display name. Latin entries are lowercase, without accents or periods.

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

export const TITLES = createWordSet(`
  mr mrs ms mx miss mister dr doctor prof professor rev reverend fr father rabbi sir
  sra srta dra herr frau mme mlle coach officer cadet
  capt cpt captain lt ltc ltcol ltjg lieutenant colonel cdr cmdr lcdr commander admiral ensign
  sgt ssgt tsgt msgt ssg sfc sergeant cpl corporal pvt pfc spc airman
`);

/** Titles that are also given names or initials. */
export const AMBIGUOUS_TITLES = createWordSet(`
  major maj general gen col adm ens chief judge hon doc med imam pastor dame ing sr student
`);

export const GENERATIONAL_SUFFIXES = createWordSet("jr jnr sr snr ii iii iv 2nd 3rd 4th");

/** Degrees, certificates and course names that are never part of a name. */
export const CREDENTIALS = createWordSet(`
  phd esq dds dmd dvm cpa mba msc bsc usaf usn usmc uscg
  cfi cfii atp dpe ppl cpl ifr vfr asel amel a&p
`);

/** Words that instructors add to a contact's name to say who it is. */
export const NOTE_WORDS = createWordSet(`
  student pilot instructor flight flying discovery intro review lesson lessons checkride bfr ipc
  instrument commercial tailwheel multi cessna cirrus skyhawk bonanza cell mobile iphone phone number
  mondays tuesdays wednesdays thursdays fridays saturdays sundays weekends
`);

/** Trailing words that can also be a surname or initials. */
export const AMBIGUOUS_SUFFIXES = createWordSet("md jd rn ret private work home new old");

/** Credentials only in uppercase or with periods, because Do, Ma and Mei are common names. */
export const UPPERCASE_CREDENTIALS = createWordSet("do ma ms ba bs pe mei");

export const SURNAME_PARTICLES = createWordSet(`
  van vande vanden vander von vom zu der den ter ten op af
  de del dela della delle degli dei des di da dal dalla das do dos du la le las lo los
  st ste saint san santa mac mc ni bin binti binte bint ibn ben abu al el بن بنت
`);

/** Words that join two surnames, as in Ortega y Gasset. Matched in lowercase only, because "E" is an initial. */
export const SURNAME_CONJUNCTIONS = createWordSet("y e i");

/** Frequent first halves of a double surname, as in García López. None is a common middle name. */
export const SPANISH_SURNAMES = createWordSet(`
  garcia rodriguez martinez hernandez lopez gonzalez perez sanchez ramirez torres flores rivera gomez diaz morales
  ortiz gutierrez chavez ramos ruiz alvarez mendoza vasquez vazquez castillo jimenez moreno romero herrera medina
  aguilar vargas guzman fernandez mendez munoz rojas soto contreras dominguez suarez navarro castro
`);

/** Portuguese words for son, grandson and nephew, which are part of the surname. */
export const SURNAME_ENDINGS = createWordSet("filho neto sobrinho");

/** A display name that ends in one of these is an organization. */
export const ORGANIZATION_WORDS = createWordSet(`
  llc inc ltd corp corporation company gmbh aviation aero airways airlines airport aircraft avionics
  academy school college university club center centre services maintenance insurance training fbo fsdo
`);

/** Chinese, Korean and Japanese surnames that the character count of a name would split wrongly. */
export const MULTI_CHARACTER_SURNAMES = createWordSet(`
  欧阳 歐陽 司马 司馬 诸葛 諸葛 上官 司徒 皇甫 夏侯 남궁 황보 제갈 선우 독고
  佐々木 長谷川 佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 山口 松本 井上 木村 清水
`);

export const VIETNAMESE_SURNAMES = createWordSet("nguyen tran le pham hoang huynh phan vu vo dang bui do ho ngo duong");
export const VIETNAMESE_MIDDLE_NAMES = createWordSet("van thi");

import type { ColumnRole } from "@watch/shared/contracts/resident-lists";
import { onlyWords, plainWords, words } from "./words";

const EMAIL = String.raw`
  e.?mail\S* mails? mailad\S* e.?post\S* mejl\S* sahkoposti\S* s.?posti correo courriel mel posta.elettronica netfang`;

const RESIDENT = String.raw`
  owners? tenants? residents? holders? members? occupants? occupiers? homeowners? leaseholders? lodger partner spouse
  \S*innehavare \S*agare \S*hyresgast boende medlem sambo make.maka \S*beboere? \S*eiere? \S*ejere? lejer leietaker samboer
  asukas asukkaan omistajan? osakas osakkaan vuokralainen puoliso \S*bewohner(in)? \S*eigentumer(in)? mieter(in)? ehepartner
  \S*bewoners? \S*eigenaar huurder \S*proprietaire locataire conjoint \S*propietari[oa] inquilin[oa] proprietari[oa]
  wlasciciel najemca`;

const NAME = "names? namn navn nimi naam nom nombre nome nafn";
const FIRST_NAME =
  "first.?names? first$ given forenames? fornamn tilltalsnamn fornavn etunimi vorname voornaam roepnaam prenom imie eesnimi";
const LAST_NAME = `last.?names? last$ surnames? family.name efternamn etternavn efternavn sukunimi nachname familienname
  achternaam famille apellidos? cognome apelido sobrenome nazwisko perekonnanimi`;
const MIDDLE_NAME = String.raw`middle additional.name mellannamn mellomnavn mellemnavn tussenvoegsel\S* voorvoegsel\S* tussenv
  tussen tv tsv namenszusatz weitere.vornamen particule`;

const PLACE = String.raw`
  \S*add?ress?\S* flat apartment apt unit house street road building block stair\S* entrance door floor wing plot lot property
  lgh\S* lagenhet\S* gata gatunamn gatun(r|ummer) hus husn(r|ummer) uppgang trapp\S* port vaning\S* plan tomt\S* fastighet\S*
  leilighet\S* lejlighed\S* bolig\S* vej vejnavn gade gate gatenavn vei opgang oppgang etage etasje sal
  asunto\S* as huoneisto\S* \S*osoite katu rappu porras talo\S* kerros rakennus
  wohnung\S* whg we strasse str haus haus(nr|nummer) anschrift aufgang eingang treppe\S* stiege stock\S* tur top gebaude
  straat\S* huis huisn\S* huisletter woning\S* portiek verdieping gebouw blok bus
  appartement appt logement rue voie batiment bat escalier porte piso puerta portal escalera bloque planta vivienda direccion calle
  indirizzo via civico scala piano interno appartamento apartamento morada rua andar mieszkani[ea] lokalu? ulica domu klatka korter aadress`;

/** People other than the resident, whose addresses are often on a list and must get no invitation. */
const SOMEONE_ELSE = words(String.raw`
  emergency ice kin relatives? landlords? landlady lessor agents? agency letting managers? management assistants? key.?holders?
  carers? guardian solicitor lawyer attorney lender son daughter niece nephew former previous old
  \S*anhorig\S* narstaende nod\S*kontakt\S* hyresvard\S* uthyrare\S* forvaltare\S* maklare\S* god.man dotter tidigare gammal
  parorende\S* utleier\S* udlejer\S* datter tidligere lahiomai\S* omai[ns]\S* hata\S* vuokranantaj\S* isannoitsij\S* entinen
  notfall\S* angehorig\S* vermieter\S* \S*verwalt\S* betreuer\S* sohn tochter ehemalig\S*
  nood\S* verhuurder\S* beheerder\S* makelaar\S* mantelzorg\S* zoon dochter vorige
  urgence bailleur syndic ancien(ne)? emergencia arrendador casero emergenza`);

/** Columns that are never read, even with a word such as "flat" or "name" in their header. */
const UNUSED = words(String.raw`
  \S*phone\S* tel tlf tfn telef\S* mobil\S* movil handy portable puh puhelin\S* cell fax
  \S*codes? \S*kode? \S*koodi codigo codice pin keys? \S*nyck\S* \S*nokk\S* \S*nogle\S* avain\S* \S*schlussel\S* \S*sleutel\S*
  password alarm larm\S* bell tag fob bricka porttelefon
  zip postn\S* postinumero postitoimipaikka postort poststed plz cp city town ort wohnort plaats woonplaats stad by ville ciudad
  country land county region state po.box
  ^id$ personn\S* member.(no|number) medlemsn\S* date \S*datum moved since born birthday inflytt\S* fee rent \S*avgift \S*hyra share
  \S*andel paid valuation size area \S*yta \S*storlek \S*flache \S*grosse kvm rooms parking garage storage insurance
  notes? comments? remarks? anteckning\S* kommentar\S* status \S*type? role labels? title prefix nickname
  business company organi[sz]ation office work other web website ip arbete firma geschaftlich`);

/** Parts of a contact's e-mail entry that hold no address of their own. */
const ABOUT_EMAIL = words(String.raw`label typ type display.name \S*visningsnamn angezeigter weergave\S*`);

/** Where post goes, which for an owner who lives elsewhere is not the home. Or the whole address with its town. */
const POSTAL = words(String.raw`
  mailing postal billing invoice correspondence forwarding formatted post.?adres\S* postanschrift postiosoite postale
  \S*faktur\S* avi\S* laskutus\S* rechnung\S* korrespondenz\S* correspondentie\S* factuur\S*`);

const NUMBER = "no nr nro num number nummer numero n";
const isNumber = onlyWords(NUMBER);
const NUMBER_ADDITION = words(String.raw`\S*toevoeging toev littera husbogstav`);
const ADDITION = words(
  String.raw`\S*toevoeging toev \S*zusatz addition suffix letter bokstav littera bogstav kirjain bis`,
);

/** Tried in order: "E-mail address" is no street address, and "Street name" is no name. */
const ROLE_WORDS: [ColumnRole, RegExp][] = [
  ["email", words(EMAIL)],
  ["ignore", UNUSED],
  [
    "name",
    words(
      String.raw`full.name (first|for|vor|voor).{0,6}(and|och|und|og|en).\S+ nombre.(y.apellidos?|completo)
      nom.(et.)?prenom prenom.(et.)?nom imie.i.nazwisko (owner|tenant|resident|holder)s?(.s)?(.name)?$
      \S*(innehavare|agare|eigentumer|eigenaar|bewohner|bewoner)$`,
    ),
  ],
  ["middle_name", words(MIDDLE_NAME)],
  ["first_name", words(FIRST_NAME)],
  ["last_name", words(LAST_NAME)],
  ["address", words(PLACE)],
  ["name", words(`${NAME} ${RESIDENT} contact kontakt`)],
];

const LONGEST_HEADER = 60;

/** What a header calls its column, where it is a word that we know. */
export function roleOfHeader(header: string): ColumnRole | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const text = plainWords(header);
  // Google numbers a contact's addresses, and the second is another place.
  if (namesSomeoneElse(header) || /^address ([2-9]) - /i.test(header)) return "ignore";
  const role = ROLE_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
  return role === "email" && ABOUT_EMAIL.test(text) ? "ignore" : role;
}

export function namesSomeoneElse(text: string): boolean {
  return SOMEONE_ELSE.test(plainWords(text));
}

export function namesPostalAddress(header: string): boolean {
  return POSTAL.test(plainWords(header));
}

const isOrdinary = onlyWords(String.raw`
  ${EMAIL} ${FIRST_NAME} ${LAST_NAME} ${MIDDLE_NAME} ${NAME} ${RESIDENT} ${NUMBER} add?ress?e?s? osoite electronico direccion
  full first last second third nd rd st primary secondary main alternative alternate additional other home personal private work
  value unit flat co joint s of the and or och eller und oder og en et y i de du des van
  hem privat arbete andra prive zakelijk completo`);

/** False for "Pet's name" or "Plumber's e-mail": a word in the header may make the column someone else's. */
export function isOrdinaryHeader(header: string): boolean {
  return isOrdinary(header.replace(/\(.*\)/, ""));
}

export const saysOnlyName = onlyWords(NAME);

/** "No.", which holds a house number beside a street, and otherwise counts the rows. */
export function namesNumber(header: string): boolean {
  return /^(#|№|n[º°])$/i.test(header) || (/\p{L}/u.test(header) && isNumber(header));
}

/** The A of "12 A". Elsewhere than after a place, "Suffix" may be a name's. */
export function namesNumberAddition(header: string, followsPlace: boolean): boolean {
  return (followsPlace ? ADDITION : NUMBER_ADDITION).test(plainWords(header));
}

/** True of what stands in a name's place without being one: "Tenant", "yes", "n/a", "-". */
export const isNoName = onlyWords(`
  ${RESIDENT.replaceAll(String.raw`\S*`, "(bostadsratts|andrahands|med|mit|mede)?")}
  yes no ja nej nei nein nee kylla ei oui non x n.a none unknown vacant empty okand saknas ingen unbekannt onbekend`);

import type { ColumnRole } from "@watch/shared/contracts/resident-lists";
import { searchKey } from "@watch/shared/rules/search";

const words = (list: string): RegExp => new RegExp(`(^| )(${list.trim().split(/\s+/).join("|")})( |$)`);

/** Tried in order, on a header in lower case without accents: "E-mail address" is no street address. */
const ROLE_WORDS: [ColumnRole, RegExp][] = [
  [
    "email",
    words(
      `e.?mail\\S* mails? mailad\\S* e.?post\\S* mejl\\S* sahkoposti\\S* s.?posti correo courriel mel posta.elettronica netfang`,
    ),
  ],
  [
    "ignore",
    words(`
      \\S*phone\\S* tel tlf tfn telef\\S* mobil\\S* movil handy portable puh puhelin\\S* cell
      post.?code postal.code zip postn\\S* postinumero postitoimipaikka postort plz cp city town ort stad by ville ciudad country land
      ^id$ personn\\S* member.(no|number) medlemsn\\S* date datum moved since born inflytt\\S* fee rent avgift hyra share andel paid
      size area yta kvm rooms parking garage storage notes? comments? remarks? anteckning\\S* kommentar\\S* status type role`),
  ],
  [
    "name",
    words(
      `full.name (first|for|vor).{0,6}(and|och|und|og).\\S+ nombre.(y.apellidos?|completo) nom.et.prenom imie.i.nazwisko
      (owner|tenant|resident|holder)s?(.s)?(.name)?$ \\S*(innehavare|agare|eigentumer)$`,
    ),
  ],
  [
    "first_name",
    words(`first.?names? first$ given forename fornamn fornavn etunimi vorname voornaam prenom imie eesnimi`),
  ],
  [
    "last_name",
    words(
      `last.?names? last$ surnames? family.name efternamn etternavn efternavn sukunimi nachname familienname achternaam apellidos? cognome apelido nazwisko perekonnanimi`,
    ),
  ],
  [
    "address",
    words(`
      \\S*add?ress?\\S* flat apartment apt unit house street road building block stair\\S* entrance door plot lot property
      lgh\\S* lagenhet\\S* gata hus uppgang leilighet\\S* lejlighed\\S* bolig\\S* vej gate
      asunto huoneisto \\S*osoite rappu talo wohnung\\S* whg strasse haus\\S* anschrift
      straat huisn\\S* woning appartement appt logement rue batiment piso puerta vivienda direccion calle
      indirizzo interno appartamento apartamento morada mieszkanie lokal ulica korter aadress`),
  ],
  [
    "name",
    words(`
      names? resident owner tenant member occupant contact namn navn boende medlem agare beboer eier ejer nimi asukas
      bewohner eigentumer mieter naam bewoner nom nombre propietario nome nafn`),
  ],
];

const TOTAL_WORDS = words("totals? totalt summa summe gesamt yhteensa totaal totale razem");

function plain(text: string): string {
  return searchKey(text)
    .replaceAll(/\P{L}+/gu, " ")
    .trim();
}

/** What a header calls its column, where it is a word that we know. */
export function roleOfHeader(header: string): ColumnRole | undefined {
  if (header.length > 60) return undefined;
  const text = plain(header);
  return ROLE_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function namesATotal(cell: string): boolean {
  return TOTAL_WORDS.exec(plain(cell))?.index === 0;
}

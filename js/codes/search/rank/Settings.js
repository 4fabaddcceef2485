import {rootOf} from '../text/Roots.js';

// Chapters that repeat the others' conditions and sites for one setting, and the words that point to each.
const SETTINGS = [
  {
    chapters: /^O/,
    cues: `pregnancy maternal gestational obstetric childbirth labor delivery puerperium postpartum antepartum peripartum
      trimester abortion fetal fetus placenta eclampsia preeclampsia gravidarum lactation amniotic cesarean`,
  },
  {
    chapters: /^P/,
    cues: 'newborn neonatal neonate neonatorum perinatal birth fetal fetus congenital infant preterm prematurity meconium',
  },
  {
    chapters: /^(S|T[0-6]|[V-Y])/,
    cues: `injury trauma traumatic fracture sprain strain dislocation subluxation tear rupture laceration wound puncture
      contusion concussion abrasion burn corrosion frostbite bite bitten crushing amputation foreign poisoning toxic venom
      adverse effect underdosing accident fall struck collision assault harm exposure contact activity place
      initial subsequent sequela`,
  },
].map(({chapters, cues}) => ({chapters, cues: new Set(cues.split(/\s+/).map(rootOf))}));

/** Gives a test of whether a code is for pregnancy, a newborn or an injury, while nothing in the query points there. */
export function createSettingTest(terms) {
  const roots = terms.filter(({isLongShot}) => !isLongShot).flatMap(({root, likely}) => likely ?? [root]);
  const unasked = SETTINGS.filter(({cues}) => !roots.some((root) => cues.has(root)));
  return (code) => unasked.some(({chapters}) => chapters.test(code));
}

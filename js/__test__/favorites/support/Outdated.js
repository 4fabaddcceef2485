const CELLULITIS = 'Cellulitis of back [any part except buttock]';

/** Favorites as FY2026 saved them, by the mark that FY2027 gives each. */
export const OUTDATED = {
  missing: {
    code: 'S23420A',
    note: 'Ask Dr. Okafor which side',
    wasBillable: true,
    shortDesc: 'Sprain of sternoclavicular (joint) (ligament)',
    longDesc: 'Sprain of sternoclavicular (joint) (ligament), initial encounter',
    seventh: 'initial encounter',
  },
  split: {code: 'M722', note: 'Plantar fasciitis', wasBillable: true},
  retitled: {code: 'L03312', savedAs: {shortDesc: CELLULITIS, longDesc: CELLULITIS}},
};

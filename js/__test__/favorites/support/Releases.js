// Each release is its codes in Tabular order, with their descriptions. A code is billable if it has no children.
export const FIRST_RELEASE = {
  C43: 'Melanoma',
  C4A: 'Merkel cell carcinoma',
  C44: 'Other skin cancer',
  C50: 'Breast cancer',
  E11: 'Type 2 diabetes',
  E118: 'Diabetes with complications',
  E119: 'Diabetes without complications',
  I42: 'Cardiomyopathy',
  I420: 'Dilated cardiomyopathy',
  V00: 'Pedestrian accident',
  Z99: 'Dependence on machines',
  U07: 'Emergency use',
};

/** Adds A00, which moves every position; drops C50, E118 and V00; splits I420; and rewords E119. */
export const SECOND_RELEASE = {
  A00: 'Cholera',
  C43: 'Melanoma',
  C4A: 'Merkel cell carcinoma',
  C44: 'Other skin cancer',
  E11: 'Type 2 diabetes',
  E119: 'Diabetes, uncomplicated',
  I42: 'Cardiomyopathy',
  I420: 'Dilated cardiomyopathy',
  I4200: 'Dilated cardiomyopathy, unspecified',
  Z99: 'Dependence on machines',
  U07: 'Emergency use',
};

export const THIRD_RELEASE = {C44: 'Skin cancer', E11: 'Type 2 diabetes', I42: 'Cardiomyopathy'};

export const isBillableIn = (release, code) =>
  !Object.keys(release).some((other) => other !== code && other.startsWith(code));

export const datasetOf = (release, version) => ({
  kind: 'codes',
  format: 1,
  version,
  validFrom: '2026-10-01',
  validTo: '2027-09-30',
  sevenths: [],
  groups: [
    {name: '1', title: 'Everything (A00-U85)'},
    {name: 'A00-U85', title: 'Everything (A00-U85)', parent: '1', firstCode: Object.keys(release)[0]},
  ],
  records: Object.entries(release).map(([code, title]) => [code, Number(isBillableIn(release, code)), title]),
});

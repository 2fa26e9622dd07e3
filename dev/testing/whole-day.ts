/** An ordinary day whose steps are synced, as the metric, role and name of each control tapped. */
export const WHOLE_DAY_TAPS = [
  ['Sleep', 'radio', '7 h 30 min'],
  ['Mood', 'radio', '4 of 5'],
  ['Mood', 'checkbox', 'Calm'],
  ['Energy', 'radio', '3 of 5'],
  ['Stress', 'radio', '2 of 5'],
  ['Focus', 'radio', '4 of 5'],
  ['Water', 'button', 'Add 1,000 ml'],
  ['Water', 'button', 'Add 500 ml'],
  ['Meals', 'button', 'Add 3 meals'],
  ['Caffeine', 'button', 'Add 160 mg'],
  ['Alcohol', 'button', 'None'],
] as const;

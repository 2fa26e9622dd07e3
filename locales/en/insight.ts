export const insight = {
  chart: {
    day: 'Day on the chart',
    notLogged: 'Not logged',
    monthFormat: 'MMM YYYY',
    summary: 'Chart from {{from}} to {{to}}',
    line_one: '{{name}}: 1 day, {{latest}}',
    line_other: '{{name}}: {{count}} days, from {{low}} to {{high}}, latest {{latest}}',
    emptyLine: '{{name}}: nothing logged',
  },
};

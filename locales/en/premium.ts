export const premium = {
  title: 'Premium',
  kicker: 'Sprigday Premium',
  pitch: 'Ask your journal',
  pitchNote: 'Logging, trends and export stay free.',
  benefits: {
    companion: {
      title: 'AI companion',
      note: 'Ask about your days and runs',
    },
    insights: {
      title: 'AI insights',
      note: 'Any chart put into words',
    },
    connections: {
      title: 'Training sync',
      note: 'Intervals.icu, Polar and Hevy',
    },
  },
  included: 'What you have',
  plan: 'Plan',
  periods: { monthly: 'Monthly', yearly: 'Yearly' },
  per: { monthly: 'a month', yearly: 'a year' },
  saving: 'Save {{percent}}%',
  subscribe: { monthly: 'Subscribe monthly', yearly: 'Subscribe yearly' },
  terms: 'Renews until you cancel it in the store. One subscription covers every profile.',
  restore: 'Restore purchases',
  offline: 'Connect to subscribe or restore a purchase.',
  unavailable: {
    title: 'Purchases are unavailable',
    text: 'This version has no store. Whoever runs your Sprigday server can turn Premium on for you.',
  },
  noPrices: 'The store did not send its prices',
  outcomes: {
    cancelled: 'Purchase cancelled. You were not charged.',
    failed: 'The store could not finish that. Try again.',
    nothing: 'No active subscription was found to restore.',
    refused: 'The store does not confirm that purchase for this account.',
    unconfirmed:
      'The store has your purchase, but Sprigday could not confirm it yet. Choose Restore purchases in a moment.',
  },
  ended: {
    title: 'Your Premium has ended',
    text: 'Your workouts, entries and conversations are all kept.',
  },
  grace: {
    title: 'The last payment did not go through',
    text: 'Update your payment method in the store to keep Premium.',
  },
  active: 'Premium is on',
  manage: 'Change or cancel your plan in the store where you bought it.',
  status: {
    none: 'Companion, AI insights and training sync',
    ended: 'Ended',
    endedOn: 'Ended on {{date}}',
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    planUntil: '{{plan}}, paid until {{date}}',
    graceUntil: 'Payment problem, on until {{date}}',
  },
};

export const menuWares = {
  wares: {
    sake: 'Sake',
    flights: 'Flights',
    count_one: '{{count}} item',
    count_other: '{{count}} items',
    left: '{{left}} left',
    allergens: 'Allergens: {{allergens}}',
    quantity: 'Quantity',
    fewLeft: 'Only {{count}} left, so this may not go through.',
    viewCart_one: 'View cart ({{count}} item)',
    viewCart_other: 'View cart ({{count}} items)',
  },
  flight: {
    pickLead: 'They’re poured in the order you pick them.',
    pickMore: 'Pick {{missing}} more',
    unavailable: 'Can’t be poured right now',
    offerAll: 'Compare these in a flight',
    offerSome: 'Compare {{sakes}} of these in a flight',
  },
  pricing: {
    title: 'Prices and tax',
    step: 'Say how you write prices',
    stepHint: 'With tax included, or before tax',
    question: 'Do your prices include tax?',
    included: {
      label: 'Tax included',
      example: 'You enter ¥900 and guests see ¥900. Four come to ¥3,600, of which ¥327 is tax.',
      field: 'Price with tax',
    },
    added: {
      label: 'Before tax',
      example: 'You enter ¥800 and guests see ¥880. The bill adds 10% to its subtotal.',
      field: 'Price before tax',
    },
    allKept: 'Your prices are converted for you, and guests will see just what they see now.',
    lowered_one: 'Your prices are converted for you. One has no exact figure before tax, so it drops by ¥1:',
    lowered_other:
      'Your prices are converted for you. {{count}} have no exact figure before tax, so they drop by ¥1:',
    ordersKept: 'Orders already placed and their receipts stay as they are.',
  },
};

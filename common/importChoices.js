// What a file may leave unclear: each choice, and its answers with their flags.
export const IMPORT_CHOICES = {
  dateOrder: {
    label: 'Date order',
    answers: [
      {value: 'dmy', label: 'Day first', flag: '--date-order dmy'},
      {value: 'mdy', label: 'Month first', flag: '--date-order mdy'},
    ],
  },
  decimal: {
    label: 'Decimal mark',
    answers: [
      {value: '.', label: 'Point', flag: '--decimal .'},
      {value: ',', label: 'Comma', flag: '--decimal ,'},
    ],
  },
  negate: {
    label: 'Sales',
    answers: [
      {value: true, label: 'Written negative', flag: '--negate'},
      {value: false, label: 'Right as written', flag: '--no-negate'},
    ],
  },
  credits: {
    label: 'Credits',
    answers: [
      {
        value: 'positive',
        label: 'Written positive',
        flag: '--credits positive',
      },
      {
        value: 'negative',
        label: 'Written negative',
        flag: '--credits negative',
      },
    ],
  },
  blankCost: {
    label: 'Blank cost',
    answers: [
      {value: 'zero', label: 'Zero', flag: '--blank-cost zero'},
      {value: 'unknown', label: 'Unknown', flag: '--blank-cost unknown'},
    ],
  },
  yearlyNumbers: {
    label: 'Invoice numbers',
    answers: [
      {value: true, label: 'Restart each year', flag: '--yearly-numbers'},
      {value: false, label: 'Never repeat', flag: '--no-yearly-numbers'},
    ],
  },
};

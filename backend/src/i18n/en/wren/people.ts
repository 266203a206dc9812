export const people = {
  unknown: 'I’m not sure who you mean. Please ask again with their name as it is in the family tree.',
  noGender: 'The family tree doesn’t record gender, so I count everyone.',
  hints: { asker: 'you', relation: 'your {{relation}}', birthYear: 'born {{year}}' },
  missingRelative: {
    asker: 'The family tree has no {{relation}} for you yet. Try asking with a name.',
    other: 'The family tree has no {{relation}} for {{name}} yet. Try asking with a name.',
  },
  onlyRelative: {
    asker: '{{relative}} is the only {{relation}} that the family tree has for you.',
    other: '{{relative}} is the only {{relation}} that the family tree has for {{name}}.',
  },
  noRelatives: {
    asker: 'The family tree shows no {{relation}} for you.',
    other: 'The family tree shows no {{relation}} for {{name}}.',
  },
  relatives: {
    asker: {
      list_one: 'Your {{relation}} is {{relatives}}.',
      list_other: 'Your {{relation}} are {{relatives}}.',
      past_one: 'Your {{relation}} was {{relatives}}.',
      past_other: 'Your {{relation}} were {{relatives}}.',
      counted: 'Your {{count}} {{relation}} are {{relatives}}.',
    },
    other: {
      list_one: '{{name}}’s {{relation}} is {{relatives}}.',
      list_other: '{{name}}’s {{relation}} are {{relatives}}.',
      past_one: '{{name}}’s {{relation}} was {{relatives}}.',
      past_other: '{{name}}’s {{relation}} were {{relatives}}.',
      counted: '{{name}}’s {{count}} {{relation}} are {{relatives}}.',
    },
    pair: {
      list_one: '{{names}}’s {{relation}} is {{relatives}}.',
      list_other: '{{names}}’s {{relation}} are {{relatives}}.',
      past_one: '{{names}}’s {{relation}} was {{relatives}}.',
      past_other: '{{names}}’s {{relation}} were {{relatives}}.',
      counted: '{{names}}’s {{count}} {{relation}} are {{relatives}}.',
    },
  },
  askerToLatePartner: 'You were {{owner}}’s {{relation}}.',
  latePartner: 'the late {{name}}',
  samePerson: { asker: 'That’s you!', other: 'That’s the same person.' },
  tooDistant: 'That is further apart in the family tree than I can trace.',
  unconnected: {
    fromAsker: 'The family tree doesn’t connect you and {{owner}} yet.',
    toAsker: 'The family tree doesn’t connect {{name}} and you yet.',
    others: 'The family tree doesn’t connect {{name}} and {{owner}} yet.',
  },
  relation: {
    askerToOther: {
      direct: 'You are {{owner}}’s {{relation}}.',
      chain: 'You are {{owner}}’s relative: {{owner}}’s {{relation}}.',
      distant: 'You are {{owner}}’s distant relative, {{stepCount}} steps away in the tree.',
    },
    livingToAsker: {
      direct: '{{name}} is your {{relation}}.',
      chain: '{{name}} is your relative: your {{relation}}.',
      distant: '{{name}} is your distant relative, {{stepCount}} steps away in the tree.',
    },
    livingToOther: {
      direct: '{{name}} is {{owner}}’s {{relation}}.',
      chain: '{{name}} is {{owner}}’s relative: {{owner}}’s {{relation}}.',
      distant: '{{name}} is {{owner}}’s distant relative, {{stepCount}} steps away in the tree.',
    },
    deceasedToAsker: {
      direct: '{{name}} was your {{relation}}.',
      chain: '{{name}} was your relative: your {{relation}}.',
      distant: '{{name}} was your distant relative, {{stepCount}} steps away in the tree.',
    },
    deceasedToOther: {
      direct: '{{name}} was {{owner}}’s {{relation}}.',
      chain: '{{name}} was {{owner}}’s relative: {{owner}}’s {{relation}}.',
      distant: '{{name}} was {{owner}}’s distant relative, {{stepCount}} steps away in the tree.',
    },
  },
} as const;

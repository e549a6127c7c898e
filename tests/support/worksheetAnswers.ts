export function buildTextAnswer(text) {
  return { type: 'text', text };
}

export function buildListAnswer(...items) {
  return { type: 'list', items };
}

export function buildChoiceAnswer(...optionIds) {
  return { type: 'choice', optionIds };
}

export function buildRatingAnswer(rating) {
  return { type: 'rating', rating };
}

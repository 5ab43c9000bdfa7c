// No term has more than six letters, and a rare letter counts as two.
function areTermsUpTo(value, most) {
  return value is list && value.size() <= most && value.join('').size() <= value.size() * 12;
}

function areTerms(value) {
  return areTermsUpTo(value, ${LIMITS.textTerms});
}

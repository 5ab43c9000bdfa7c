function areTerms(value) {
  return value is list && value.size() <= ${LIMITS.textTerms};
}

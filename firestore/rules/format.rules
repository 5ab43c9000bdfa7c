// No such documents exist. An app asks for them to learn whether it, or the server, is out of date.
match /currentFormat/{format} {
  allow get: if int(format) == ${FORMAT};
}

match /pastFormats/{format} {
  allow get: if int(format) < ${FORMAT};
}

export const chunk = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

// A phone test that reaches one of these then fails as the phone would.
for (const [path, names] of Object.entries(require('./missingInHermes'))) {
  const owner = path.split('.').reduce((object, key) => object[key], globalThis);
  for (const name of names) delete owner[name];
}

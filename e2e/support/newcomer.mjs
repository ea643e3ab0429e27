async function add(phone, what, entries) {
  await phone.press(what);
  for (const [label, text] of Object.entries(entries)) {
    await phone.type(label, text);
  }
}

/** Signs up, adds a field, a product and a two-tank planter, and opens the search for its scale. */
export async function setUpNewFarm(phone, {email, targetRate, width}) {
  await phone.press('New here? Sign up');
  await phone.type('Email', email);
  await phone.type('Password', 'long enough');
  await phone.press('Create account');
  await phone.see('Add a field and a product to begin');

  await add(phone, 'Add a field', {Name: 'North 160', Area: '160'});
  await phone.press('Save');
  await add(phone, 'Add a product', {Name: 'Corn', 'Target rate': targetRate});
  await phone.press('Save');
  await add(phone, 'Add equipment', {Name: 'Planter', 'Working width': width});
  await phone.press('2 tanks');
  await phone.press('Save');

  await phone.see('No scale is paired');
  await phone.press('Pair scale');
  await phone.advance(2);
}

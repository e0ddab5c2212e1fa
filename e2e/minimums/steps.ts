export async function openAccount(phone, name: string) {
  await phone.tab('Accounts');
  await phone.tap(name);
}

export async function typeBirthDate(phone, date: string) {
  const [year, month, day] = date.split('-');
  await phone.type('Day', day);
  await phone.type('Month', month);
  await phone.type('Year', year);
}

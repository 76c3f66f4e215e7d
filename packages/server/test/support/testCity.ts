export async function seedTestCity(_storageContext) {}

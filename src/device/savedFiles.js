export async function wipeSavedFiles() {}

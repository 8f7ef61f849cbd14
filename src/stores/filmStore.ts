export async function loadFilms(): Promise<void> {}

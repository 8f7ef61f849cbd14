export async function loadRoutes(): Promise<void> {}

export function usePackUpdate(): void {}

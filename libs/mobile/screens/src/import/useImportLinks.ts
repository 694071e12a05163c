export function useImportLinks(): void {}

export function runStep(): void {}

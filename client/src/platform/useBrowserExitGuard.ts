/** On a phone, every way to leave a screen is a navigation action, which `usePreventRemove` sees. */
export const useBrowserExitGuard: (isEnabled: boolean) => void = () => undefined;

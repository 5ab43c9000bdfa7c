// Settings are environment variables. Secrets reach the environment from Secret Manager.

/** It names a setting and never its value, so it can be logged whole. */
export class SettingError extends Error {}

export const optionalSetting = (name) => process.env[name] || null;

/** For what has no safe default: the server stops rather than guess. */
export function requiredSetting(name) {
  const value = optionalSetting(name);
  if (value === null) throw new SettingError(`The setting ${name} is missing.`);
  return value;
}

export function numberSetting(name, fallback) {
  const value = Number(optionalSetting(name) ?? fallback);
  if (Number.isNaN(value)) throw new SettingError(`The setting ${name} must be a number.`);
  return value;
}

export const listSetting = (name) => optionalSetting(name)?.match(/[^\s,]+/g) ?? [];

import type { en } from './en';

type Texts<T> = {
  [Key in keyof T as Key extends `${string}_one` ? never : Key]: T[Key] extends string
    ? string
    : Strings<T[Key]>;
};
type PluralForms<T> = {
  [
    Key in keyof T as Key extends `${infer Stem}_other` ? `${Stem}_${'one' | 'few' | 'many'}` : never
  ]?: string;
};
type Strings<T> = Texts<T> & PluralForms<T>;

/** English's keys, with the language's own plural forms. A missing key fails to compile. */
export type Translation = Strings<typeof en>;

import { createDecimalArithmetic } from './decimal.js';
import { double } from './double.js';

export const ARITHMETICS = ['double', 'hp32', 'hp64'];

// hp96 is not offered to students: it exists to check the results of hp64.
const DECIMAL_DIGITS = { hp32: 32, hp64: 64, hp96: 96 };
const made = { double };

export const arithmeticOf = (name) => (made[name] ??= createDecimalArithmetic(DECIMAL_DIGITS[name]));

/** The name of the next arithmetic that a student can choose, if there is one. */
export const nextArithmetic = (name) => ARITHMETICS.find((_, index) => ARITHMETICS[index - 1] === name);

/** An arithmetic with enough further digits to judge the results of `ar`. */
export const finerThan = (ar) => arithmeticOf(nextArithmetic(ar.name) ?? 'hp96');

export const convert = (value, from, to) => to.from(from.toText(value));

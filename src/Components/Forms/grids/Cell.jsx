import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useStyles } from '@/hooks/useTheme';
import MathInput from '../MathInput';
import CellCover from './CellCover';

function Cell({ name, width, invalid, onChange, onKeyboardChange, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const value = useWatch({ name });
  const [key, row, column] = name.split('.');
  const place = { row: Number(row) + 1, column: Number(column) + 1 };

  return (
    <MathInput
      name={name}
      value={value}
      aria-label={t([`form.cell.${key}${column}`, `form.cell.${key}`], place)}
      invalid={invalid}
      replaces
      onChange={(text) => onChange(name, text)}
      onKeyboardChange={(text) => onKeyboardChange(name, text)}
      trailing={Platform.OS === 'android' && <CellCover name={name} />}
      style={{ flexGrow: 1, width }}
      inputStyle={[styles.cell, invalid && styles.invalid]}
      {...props}
    />
  );
}

// A key redraws one cell of the 120.
export default memo(Cell);

const makeStyles = ({ colors, radius }) =>
  StyleSheet.create({
    cell: { paddingHorizontal: 2, borderRadius: radius.sm, fontSize: 16, textAlign: 'center' },
    invalid: { backgroundColor: colors.redTint },
  });

import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { indicesOf } from '@/presentation/result/paging';
import { spokenCell, spokenRich } from '@/presentation/typeset/speech';
import { usePane } from '../ResultScroll';
import TableRow from './TableRow';
import { useColumns } from './useTable';

/** A page of rows beside their fixed first column. Only the rows and columns near the screen exist. */
export default function TableBody({ table }) {
  const { t } = useTranslation();
  const { language } = useWording();
  const styles = useStyles(makeStyles);
  const { width, renderWindow } = usePane();
  const { em, rowHeight, fixed, fixedWidth, moving, movingWidth } = useColumns(table);
  const { rows, page, answerRow, scrollX } = table;
  const [screensAcross, setScreensAcross] = useState(0);

  useEffect(() => scrollX.set(0), [scrollX]);
  const follow = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(setScreensAcross, Math.round(contentOffset.x / width));
  });

  const near = useMemo(
    () =>
      moving.filter(
        (column) =>
          Math.abs(column.left + column.width / 2 - (screensAcross + 0.5) * width) <
          1.5 * width + column.width / 2,
      ),
    [moving, screensAcross, width],
  );
  const headings = useMemo(
    () => table.columns.map(({ heading }) => spokenRich(heading, language)),
    [table, language],
  );
  const positions = indicesOf({
    start: Math.max(0, Math.floor(renderWindow.top / rowHeight)),
    end: Math.min(rows.length, Math.ceil(renderWindow.bottom / rowHeight)),
  });

  const isAnswer = (position) => page.start + position === answerRow;
  const spoken = (position) => {
    const parts = rows[position].map(
      (cell, i) => cell !== '' && `${headings[i]}: ${spokenCell(cell, language)}`,
    );
    return [isAnswer(position) && t('result.answerRow'), ...parts].filter(Boolean).join('; ');
  };
  const row = (position, columns, label) => (
    <TableRow
      key={position}
      cells={rows[position]}
      columns={columns}
      position={position}
      height={rowHeight}
      em={em}
      isAnswer={isAnswer(position)}
      label={label}
    />
  );
  const height = rows.length * rowHeight;

  return (
    <View style={styles.body}>
      <View aria-hidden style={[styles.fixed, { width: fixedWidth, height }]}>
        {positions.map((position) => row(position, fixed))}
      </View>
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        bounces={false}
        overScrollMode="never"
        onScroll={follow}
        scrollEventThrottle={16}
      >
        <View
          role="table"
          aria-label={spokenRich(table.title, language)}
          style={{ width: movingWidth, height }}
        >
          {positions.map((position) => row(position, near, spoken(position)))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const makeStyles = ({ colors, radius, size }) =>
  StyleSheet.create({
    body: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderWidth: size.border,
      borderTopWidth: 0,
      borderColor: colors.line,
      borderBottomLeftRadius: radius.lg,
      borderBottomRightRadius: radius.lg,
      backgroundColor: colors.card,
    },
    fixed: { borderRightWidth: 1, borderColor: colors.line },
  });

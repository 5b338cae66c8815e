import {memo, type RefObject, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {ActionButton} from '../../components/inputs/ActionButton';
import {TransactionRow} from '../../components/transactions/TransactionRow';
import type {Transaction} from '../../domain/transaction';
import type {RowHandlers} from './useRowHandlers';

const ACTION_WIDTH = 68;

const ACTIONS = [
  {
    label: 'Repeat',
    icon: 'replay',
    tone: 'accent',
    handler: 'repeatTransaction',
  },
  {label: 'Edit', icon: 'edit', tone: 'teal', handler: 'editTransaction'},
  {label: 'Void', icon: 'block', tone: 'warning', handler: 'voidTransaction'},
] as const;

interface SwipeableRowProps {
  transaction: Transaction;
  handlers: RefObject<RowHandlers>;
}

/** Compares by value, because a refetch after a save creates every record anew. */
function arePropsEqual(previous: SwipeableRowProps, next: SwipeableRowProps) {
  const fields = Object.keys(next.transaction) as (keyof Transaction)[];
  return (
    previous.handlers === next.handlers &&
    fields.every(
      field => previous.transaction[field] === next.transaction[field],
    )
  );
}

export const SwipeableRow = memo(
  ({transaction, handlers}: SwipeableRowProps) => {
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [swipedId, setSwipedId] = useState<string | null>(null);
    const isSwiped = swipedId === transaction.id;
    const actions = ACTIONS.filter(
      ({label}) => label !== 'Void' || transaction.status === 'ACTIVE',
    );

    // FlashList recycles a swiped row for another transaction.
    useLayoutEffect(() => {
      if (swipedId !== null && !isSwiped) {
        swipeableRef.current?.reset();
        setSwipedId(null);
      }
    }, [swipedId, isSwiped]);

    // Also runs on a touch, which reaches only a closed row, because a
    // cancelled swipe emits no close event.
    function clearSwipe() {
      setSwipedId(null);
    }

    function openDetail() {
      // A tap on an open row only closes it, which Swipeable does.
      if (!isSwiped) {
        handlers.current.openDetail(transaction);
      }
    }

    function runAction({handler}: (typeof ACTIONS)[number]) {
      swipeableRef.current?.close();
      handlers.current[handler](transaction);
    }

    // The buttons mount on a swipe, so scrolling and screen readers skip them.
    function renderActions() {
      return (
        <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
          {isSwiped &&
            actions.map(action => (
              <ActionButton
                key={action.label}
                label={action.label}
                icon={action.icon}
                tone={action.tone}
                tinted
                onPress={() => runAction(action)}
              />
            ))}
        </View>
      );
    }

    return (
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH / 2}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => {
          handlers.current.registerSwipe(swipeableRef.current);
          setSwipedId(transaction.id);
        }}
        onSwipeableClose={clearSwipe}>
        <View onTouchStart={clearSwipe}>
          <TransactionRow transaction={transaction} onPress={openDetail} />
        </View>
      </Swipeable>
    );
  },
  arePropsEqual,
);

const styles = StyleSheet.create({actions: {flexDirection: 'row'}});

import { castDraft } from 'immer';
import { useMemo, useRef, useState } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import { switchPreset, type ParametricDesign } from '../../core/presets/parametricDesign';
import {
  getParameter,
  listActiveParameters,
  setParameter,
  type ParametricModel,
  type PresetId,
} from '../../core/presets/parametricModel';
import { findProblem, type ParameterProblem } from '../../core/presets/validation';
import { usePlatform } from '../../platform/PlatformContext';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { useUndoHistory } from '../editing';
import { skipOptionalGap } from './parameterScale';

/** A change that would break the part. The fields show it, and the design stays as it was. */
interface RejectedEdit {
  readonly model: ParametricModel;
  readonly problem: ParameterProblem;
}

/** The object and every function keep their identity. */
export interface DesignActions {
  /** Discards the rejected edit of another parameter. */
  readonly selectParameter: (name: NumericParameterName) => void;
  readonly selectPreset: (preset: PresetId) => void;
  /** Applies `model` as one undo entry, or rejects it. */
  readonly proposeModel: (model: ParametricModel) => void;
  /** Sets the selected parameter. Values up to `endSlide` are one undo entry. */
  readonly slideTo: (storedValue: number) => void;
  readonly endSlide: () => void;
  readonly discardRejectedEdit: () => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
}

/** It changes only with its values. */
export interface DesignEditor {
  /** Always valid. */
  readonly design: ParametricDesign;
  readonly rejectedEdit: RejectedEdit | null;
  /** What the fields show: the model of `rejectedEdit`, or else that of `design`. */
  readonly shownModel: ParametricModel;
  readonly selectedName: NumericParameterName;
  readonly isSliding: boolean;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly actions: DesignActions;
}

export function useParametricDesign(initialDesign: ParametricDesign): DesignEditor {
  const { haptics } = usePlatform();
  const history = useUndoHistory(initialDesign);
  const [rejectedEdit, setRejectedEdit] = useState<RejectedEdit | null>(null);
  const [chosenName, setChosenName] = useState<NumericParameterName | null>(null);
  const [isSliding, setIsSliding] = useState(false);
  const slideValueRef = useRef<number | null>(null);

  const design = history.state;
  const shownModel = rejectedEdit?.model ?? design.model;
  const activeNames = listActiveParameters(shownModel);
  const selectedName = activeNames.find((name) => name === chosenName) ?? activeNames[0];

  function applyModel(
    model: ParametricModel,
    editedName?: NumericParameterName,
    groupId?: symbol,
  ): void {
    const problem = findProblem(model, editedName);
    setRejectedEdit(problem && { model, problem });
    if (problem) {
      setChosenName(problem.parameter);
      if (!rejectedEdit) {
        haptics.playFeedback('error');
      }
      return;
    }
    history.applyEdit((draft) => {
      // Assigning each value lets immer see that an equal model is no change.
      Object.assign(draft.model.params, model.params);
    }, groupId);
  }

  const discardRejectedEdit = useStableCallback(() => setRejectedEdit(null));
  const proposeModel = useStableCallback((model: ParametricModel) => applyModel(model));
  const selectParameter = useStableCallback((name: NumericParameterName) => {
    setChosenName(name);
    setRejectedEdit(rejectedEdit?.problem.parameter === name ? rejectedEdit : null);
  });
  const selectPreset = useStableCallback((preset: PresetId) => {
    setChosenName(null);
    history.applyEdit(() => castDraft(switchPreset(design, preset)));
  });
  const slideTo = useStableCallback((storedValue: number) => {
    const previousValue = slideValueRef.current ?? getParameter(shownModel, selectedName);
    slideValueRef.current = storedValue;
    const value = skipOptionalGap(selectedName, storedValue, previousValue);
    setIsSliding(true);
    applyModel(setParameter(shownModel, selectedName, value), selectedName, history.getGroupId());
  });
  const endSlide = useStableCallback(() => {
    slideValueRef.current = null;
    setIsSliding(false);
    history.endGroup();
  });
  const undoEdit = useStableCallback(rejectedEdit ? discardRejectedEdit : history.undoEdit);
  const redoEdit = useStableCallback(() => {
    discardRejectedEdit();
    history.redoEdit();
  });
  const canUndo = history.canUndo || rejectedEdit !== null;
  const { canRedo } = history;
  const [actions] = useState({
    discardRejectedEdit,
    proposeModel,
    selectParameter,
    selectPreset,
    slideTo,
    endSlide,
    undoEdit,
    redoEdit,
  });

  return useMemo(
    () => ({
      actions,
      design,
      rejectedEdit,
      shownModel,
      selectedName,
      isSliding,
      canUndo,
      canRedo,
    }),
    [actions, design, rejectedEdit, shownModel, selectedName, isSliding, canUndo, canRedo],
  );
}

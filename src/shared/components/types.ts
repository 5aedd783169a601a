import type { ComponentType } from 'react';

export interface IconProps {
  size: number;
  color: string;
  strokeWidth?: number;
}

export type IconComponent = ComponentType<IconProps>;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

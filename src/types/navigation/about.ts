export type AboutParamList = {
  AboutPoints: undefined;
  AboutData: undefined;
};

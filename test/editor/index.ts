export * from './editorSteps';

export * from '@/utils/links';

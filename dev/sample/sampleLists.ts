import type { CardType } from '@/domain/card/card';

export interface SampleList {
  name: string;
  ageInDays: number;
  /** Batch import lines, separated by commas. */
  cards: Partial<Record<CardType, string>>;
}

export const SAMPLE_LISTS: SampleList[] = [
  {
    name: 'Week 1',
    ageInDays: 24,
    cards: {
      zh: 'chūn tiān|春天, péng you|朋友, wēn nuǎn|温暖, hǎi yáng|海洋, táo huā|桃花, gū niang|姑娘, shù yè|树叶, yǎn jing|眼睛|目字旁, chì bǎng|翅膀, bàn fǎ|办法, zhī shi|知识, tóng hào|铜号',
      en: '朋友|friend, 学校|school, 黄色|yellow, 家庭|family',
    },
  },
  {
    name: 'Week 2',
    ageInDays: 17,
    cards: {
      zh: 'xióng māo|熊猫, kǒng què|孔雀, hú dié|蝴蝶, xīn kǔ|辛苦|辛 has one line fewer than 幸, nián jì|年纪, qí guài|奇怪, rè nao|热闹, diàn yǐng|电影, yuán zhū bǐ|圆珠笔, fēng jǐng|风景',
      en: '早餐|breakfast, 厨房|kitchen, 窗户|window, 八|eight',
    },
  },
  {
    name: '第五课 听写错字',
    ageInDays: 10,
    cards: {
      zh: 'sì hǎi wéi jiā|四海为家, pù bù|瀑布, yān wù|烟雾, míng shèng|名胜, zhōng yāng|中央, qīng chén|清晨, méng lóng|朦胧, xī yǐn|吸引, tā（女）|她, kě|渴|Water on the left',
    },
  },
  {
    name: 'English Unit 4',
    ageInDays: 5,
    cards: {
      en: '美丽的|beautiful, 起床|get up, 二月|February, 科学|science, 周末|weekend, 蔬菜|vegetable, 最喜欢的|favorite, 做作业|do homework, 天气|weather, 第十二|twelfth, 医院|hospital, 明天|tomorrow',
    },
  },
  {
    name: 'Week 3',
    ageInDays: 1,
    cards: {
      en: '因为|because, 图书馆|library|Two r’s: lib-ra-ry, 星期三|Wednesday|The first d is silent, 不同的|different, 足够的|enough, 安静的|quiet',
      zh: 'xún zhǎo|寻找, liǔ shù|柳树, shān pō|山坡, yóu jú|邮局, lǐ wù|礼物, zǔ guó|祖国, chéng shì|城市, kōng qì|空气, mào shèng|茂盛, tī tián|梯田, mì fēng|蜜蜂, chí táng|池塘, pú tao|葡萄|Don’t forget the dot in 葡',
    },
  },
];

slug: supermarket-layout
title: Why you never leave with just the milk
source: business
cefr: B1
publishedAt: '2026-12-26'
paragraphs:
  - >-
    You go into the supermarket for a bottle of milk. Twenty minutes later, you come out with two
    full bags. If this sounds like you, don’t feel bad. A lot of clever people have worked hard to
    make it happen.
  - >-
    It starts at the door. In many shops, the first things you see are fruit and flowers. They are
    bright and fresh, and they put you in a good mood. There may be a smell of warm bread as well.
    It is hard to stick to your list when you are suddenly hungry.
  - >-
    The milk is usually a long way from the door. There is a good reason for this. Milk has to
    stay cold, so it makes sense to keep it near the back, where the trucks come in. But it also
    works out well for the shop. On your way there, you walk past hundreds of things that you
    didn’t plan to buy.
  - >-
    Now take a look at the shelves. We tend to pick up what is right in front of our eyes, so that
    space is worth the most. Some companies even pay to have their products in the best places. If
    you want to save money, look down. The cheaper choice is often near the floor.
  - >-
    Prices play tricks on us, too. We read from left to right, so the first number stands out.
    That is why 2.99 feels much lower than 3.00. And a big box is not always a better deal than a
    small one. To find out, check the price per kilo. It is usually on the label, in very small
    print.
  - >-
    Some things are so cheap that the shop loses money on them. This is done on purpose. A great
    price on chicken or coffee gets you through the door, and the shop makes up for it on
    everything else.
  - >-
    At last, you get in line to pay. You have made a lot of small decisions, and you are tired and
    a little bored. In many countries, this is just where the chocolate is waiting for you.
  - >-
    So what can you do? Eat before you go, write a list, and take a small basket. You may still
    end up with the chocolate. But at least you will remember the milk.
